import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {ListRow} from '@components/molecules/ListRow';
import {LoadingState} from '@components/molecules/LoadingState';
import {useSignOut} from '@hooks/useSignOut';
import {useAppSelector} from '@store/hooks';
import {selectProfile} from '@store/session/sessionSlice';
import {useAccountDeletion} from '../useAccountDeletion';
import {BlockingFundsSheet} from './BlockingFundsSheet';

export function AccountSection(): ReactElement {
  const {t} = useTranslation();
  const profile = useAppSelector(selectProfile);
  const signOut = useSignOut();
  const {request, blockingFunds, isSheetVisible, closeSheet, startDeletion} =
    useAccountDeletion();

  if (request.isBusy) {
    return <LoadingState message={t('profile.deletion.inProgress')} />;
  }
  return (
    <>
      <SectionHeading title={t('profile.account')} />
      <ErrorBanner message={request.errorMessage} />
      <Card padded={false}>
        <ListRow
          icon="envelope"
          tone="muted"
          title={t('signIn.emailLabel')}
          subtitle={profile?.email}
        />
        <ListRow
          icon="rightFromBracket"
          title={t('profile.signOut.action')}
          onPress={signOut}
        />
        <ListRow
          last
          icon="trash"
          tone="moneyOut"
          title={t('profile.deletion.action')}
          onPress={startDeletion}
        />
      </Card>
      <BlockingFundsSheet
        visible={isSheetVisible}
        funds={blockingFunds}
        onClose={closeSheet}
      />
    </>
  );
}
