import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Banner} from '@components/molecules/Banner';
import {ButtonRow} from '@components/molecules/ButtonRow';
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
      {errorMessage ? <Banner variant="error" message={errorMessage} /> : null}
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
