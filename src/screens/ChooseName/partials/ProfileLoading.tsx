import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenTemplate} from '@components/templates/ScreenTemplate';
import {selectIsOnline} from '@store/app/appSlice';
import {useAppSelector} from '@store/hooks';
import {ServerLoadingState} from '@screens/shared/ServerLoadingState';

export function ProfileLoading({
  onSignOut,
}: {
  onSignOut: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <ScreenTemplate
      footer={
        <Button
          variant="text"
          label={t('profile.signOut.action')}
          onPress={onSignOut}
        />
      }>
      {isOnline ? (
        <ServerLoadingState message={t('signIn.name.loading')} />
      ) : (
        <EmptyState
          icon="wifi"
          title={t('signIn.name.offlineTitle')}
          message={t('signIn.name.offlineMessage')}
        />
      )}
    </ScreenTemplate>
  );
}
