import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {useServices} from '@hooks/useServices';
import {useToast} from '@hooks/useToast';

export function PrivacyPolicyButton(): ReactElement | null {
  const {t} = useTranslation();
  const {privacyPolicy} = useServices();
  const showToast = useToast();
  if (!privacyPolicy) {
    return null;
  }
  const failureMessage = t('profile.privacyPolicy.failed', {
    url: privacyPolicy.url,
  });
  return (
    <Button
      compact
      variant="text"
      label={t('profile.privacyPolicy.action')}
      onPress={() =>
        privacyPolicy.openInBrowser().catch(() => showToast(failureMessage))
      }
    />
  );
}
