import {
  hasOutstandingPledge,
  type RosterOrder,
  type RosterRow,
} from '@ledger/queries/roster';

type GroupName = 'everyone' | 'owing' | 'settled';

export interface GroupedRow {
  row: RosterRow;
  groupName: GroupName;
  groupSize: number;
  first: boolean;
  last: boolean;
}

function createGroup(
  groupName: GroupName,
  rows: readonly RosterRow[],
): GroupedRow[] {
  return rows.map((row, index) => ({
    row,
    groupName,
    groupSize: rows.length,
    first: index === 0,
    last: index === rows.length - 1,
  }));
}

export function groupRows(
  rows: readonly RosterRow[],
  order: RosterOrder,
): GroupedRow[] {
  if (order === 'name') {
    return createGroup('everyone', rows);
  }
  const owing = rows.filter(hasOutstandingPledge);
  const settled = rows.filter(row => !hasOutstandingPledge(row));
  return [...createGroup('owing', owing), ...createGroup('settled', settled)];
}
