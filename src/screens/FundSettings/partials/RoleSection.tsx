import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {useFund, useFundSelector} from '@hooks/useFund';
import {callServer} from '@store/callServer';
import {selectUnansweredDraftCount} from '@store/drafts/draftSelectors';
import {leaveFund} from '@store/funds/fundThunks';
import {selectIsLastOrganizer} from '@store/funds/peopleSelectors';
import {useAppDispatch} from '@store/hooks';
import {ConfirmedActionRow} from '@screens/shared/ConfirmedActionRow';

export function RoleSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Leaving unmounts the tab navigator, so the drawer has to navigate.
  const drawerNavigation = useNavigation().getParent();
  const {fund, role, canManage} = useFund();
  const isLastOrganizer = useFundSelector(selectIsLastOrganizer);
  const draftCount = useFundSelector(selectUnansweredDraftCount);
  const {id: fundId, name} = fund;

  const lastOrganizerReason = isLastOrganizer
    ? t('settings.lastOrganizer')
    : undefined;
  // The server would refuse these drafts after the archive or the change of role.
  const draftsReason =
    draftCount > 0
      ? t('settings.waitingForDrafts', {count: draftCount})
      : undefined;
  const draftsWarning =
    draftCount > 0
      ? t('settings.leave.unsentWarning', {count: draftCount})
      : undefined;

  async function leaveAndOpenFundList(): Promise<void> {
    await dispatch(leaveFund(fundId));
    drawerNavigation?.navigate('FundList');
  }

  return (
    <>
      <SectionHeading title={t(`settings.roleHeading.${role}`)} />
      <Card padded={false}>
        {canManage && (
          <ConfirmedActionRow
            icon="user"
            textKey="settings.stepDown"
            name={name}
            requiresConnection
            disabledReason={lastOrganizerReason ?? draftsReason}
            onConfirm={() => dispatch(callServer('stepDown', {fundId}))}
          />
        )}
        <ConfirmedActionRow
          icon="rightFromBracket"
          textKey="settings.leave"
          name={name}
          warning={draftsWarning}
          destructive
          requiresConnection
          disabledReason={lastOrganizerReason}
          onConfirm={leaveAndOpenFundList}
        />
        {canManage && (
          <ConfirmedActionRow
            icon="boxArchive"
            textKey="settings.archive"
            name={name}
            destructive
            requiresConnection
            disabledReason={draftsReason}
            onConfirm={() => dispatch(callServer('archiveFund', {fundId}))}
          />
        )}
      </Card>
    </>
  );
}
