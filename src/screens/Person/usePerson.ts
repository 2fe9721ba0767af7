import {useFund, useFundSelector} from '@hooks/useFund';
import {usePersonName} from '@hooks/usePersonName';
import {useRouteParams} from '@hooks/useRouteParams';
import {
  getPerson,
  hasOutstandingPledge,
  type RosterRow,
} from '@ledger/queries/roster';
import {ZERO_PERSON_TOTALS} from '@ledger/queries/totals';
import {selectPeople} from '@store/funds/peopleSelectors';
import {selectRoster} from '@store/funds/rosterSelectors';
import {selectLinksWithPending} from '@store/funds/totalsSelectors';

export interface PersonDetails extends RosterRow {
  name: string;
  /** Set for a linked guest: the person whose totals include theirs. */
  targetId: string | undefined;
  isOwnPage: boolean;
  canRecord: boolean;
  canRemind: boolean;
}

export function usePerson(): PersonDetails {
  const {personId} = useRouteParams<'Person'>();
  const {userId, canManage, isArchived} = useFund();
  const getPersonName = usePersonName();
  const person = getPerson(useFundSelector(selectPeople), personId);
  const targetId = useFundSelector(selectLinksWithPending).get(personId);
  const roster = useFundSelector(selectRoster);

  // A linked guest has no row.
  const row = roster.find(other => other.person.id === personId) ?? {
    person,
    linkedPeople: [],
    totals: ZERO_PERSON_TOTALS,
    totalsWithPending: ZERO_PERSON_TOTALS,
  };
  const isOwnPage = personId === userId;
  const isActionable =
    !isArchived && targetId === undefined && person.displayName !== null;

  return {
    ...row,
    name: getPersonName(personId),
    targetId,
    isOwnPage,
    canRecord: isActionable && (canManage || isOwnPage),
    canRemind: isActionable && !isOwnPage && hasOutstandingPledge(row),
  };
}
