import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {useAction} from '@hooks/useAction';
import {useServices} from '@hooks/useServices';
import {useToast} from '@hooks/useToast';

export function UpdateActions({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const {clipboard, sharing} = useServices();
  const showToast = useToast();
  const {run, errorMessage} = useAction('share');

  async function copyUpdate(): Promise<void> {
    await clipboard.copyText(text);
    showToast(t('common.copied'));
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="copy"
          label={t('common.copy')}
          onPress={() => run(copyUpdate)}
        />
        <Button
          icon="shareNodes"
          label={t('reports.screen.shareUpdate')}
          onPress={() => run(() => sharing.shareText(text))}
        />
      </ButtonRow>
    </>
  );
}
