import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {DetailRow} from '@components/molecules/DetailRow';
import {ScreenTemplate} from '@components/templates/ScreenTemplate';
import {useSignOut} from '@hooks/useSignOut';
import {useAppSelector} from '@store/hooks';
import {selectProfile} from '@store/session/sessionSlice';
import {
  DisplayNameField,
  useDisplayNameForm,
} from '@screens/shared/DisplayNameField';
import {ProfileLoading} from './partials/ProfileLoading';

export function ChooseName(): ReactElement {
  const {t} = useTranslation();
  const profile = useAppSelector(selectProfile);
  const form = useDisplayNameForm();
  const signOut = useSignOut();

  if (profile === null) {
    return <ProfileLoading onSignOut={signOut} />;
  }
  return (
    <ScreenTemplate
      title={t('signIn.name.title')}
      subtitle={t('signIn.name.subtitle')}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('profile.signOut.action')}
            onPress={signOut}
          />
          <Button
            label={t('common.continue')}
            busy={form.request.isBusy}
            onPress={form.saveName}
          />
        </ButtonRow>
      }>
      <DisplayNameField autoFocus form={form} />
      <Card padded={false}>
        <DetailRow last label={t('signIn.emailLabel')} value={profile.email} />
      </Card>
    </ScreenTemplate>
  );
}
