import type {ReactElement} from 'react';
import {Card} from '@components/atoms/Card';
import {useFund} from '@hooks/useFund';
import type {PersonDetails} from '../usePerson';
import {LinkRow} from './LinkRow';
import {MembershipRows} from './MembershipRows';
import {PledgeReminderRow} from './PledgeReminderRow';
import {RenameRow} from './RenameRow';
import {UnlinkRow} from './UnlinkRow';

export function PersonActions({
  details: {person, name, totalsWithPending, targetId, isOwnPage, canRemind},
}: {
  details: PersonDetails;
}): ReactElement | null {
  const {canManage} = useFund();
  const {id: personId, kind} = person;
  const canEditGuest = canManage && kind === 'guest';
  const canEditMembership =
    canManage && !isOwnPage && (kind === 'organizer' || kind === 'member');
  if (!canRemind && !canEditGuest && !canEditMembership) {
    return null;
  }
  return (
    <Card padded={false}>
      {canRemind && (
        <PledgeReminderRow name={name} totals={totalsWithPending} />
      )}
      {canEditMembership && (
        <MembershipRows
          userId={personId}
          name={name}
          canPromote={kind === 'member'}
        />
      )}
      {canEditGuest && (
        <>
          <RenameRow personId={personId} name={name} />
          {targetId === undefined ? (
            <LinkRow personId={personId} name={name} />
          ) : (
            <UnlinkRow personId={personId} name={name} />
          )}
        </>
      )}
    </Card>
  );
}
