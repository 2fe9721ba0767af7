import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {CodeField} from '@components/molecules/CodeField';
import {AppScreen} from '@screens/shared/AppScreen';
import {JoinError} from './partials/JoinError';
import {PreviewCard} from './partials/PreviewCard';
import {useJoinFund} from './useJoinFund';

export function JoinFund(): ReactElement {
  const {t} = useTranslation();
  const {preview, request, ...form} = useJoinFund();
  return (
    <AppScreen
      requiresConnection
      title={t('join.title')}
      subtitle={t('join.subtitle')}
      footer={
        <Button
          label={t(preview ? 'common.confirm' : 'join.find')}
          busy={request.isBusy}
          onPress={preview ? () => form.confirmJoin(preview) : form.findFund}
        />
      }>
      <CodeField
        autoFocus={!form.isFromLink}
        label={t('invite.code')}
        hint={preview || request.errorMessage ? undefined : t('join.codeHint')}
        value={form.code}
        error={form.codeError}
        onChangeText={form.changeCode}
        onSubmitEditing={form.findFund}
      />
      <JoinError request={request} />
      {preview && <PreviewCard preview={preview} />}
    </AppScreen>
  );
}
