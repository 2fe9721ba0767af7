import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppScreen} from '@screens/shared/AppScreen';
import {PrivacyPolicyButton} from '@screens/shared/PrivacyPolicyButton';
import {AccountSection} from './partials/AccountSection';
import {LanguageSection} from './partials/LanguageSection';
import {NameSection} from './partials/NameSection';

export function Profile(): ReactElement {
  const {t} = useTranslation();
  return (
    <AppScreen title={t('profile.title')} subtitle={t('profile.subtitle')}>
      <NameSection />
      <LanguageSection />
      <AccountSection />
      <PrivacyPolicyButton />
    </AppScreen>
  );
}
