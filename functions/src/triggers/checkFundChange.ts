import type {Fund} from '@ledger/documents/funds';
import {SETTINGS_FIELDS} from '@ledger/terms';
import {toFund} from '@ledger/documents/snapshots';
import type {Dependencies} from '../dependencies';
import {listChangedFields} from '../funds/listChangedFields';
import {auditFund} from '../integrity/auditFund';
import {isHeadAuthentic, listStoredCheckpoints} from '../integrity/checkpoints';
import {isHeadSealed, type SealKeys} from '../integrity/seal';
import type {DocumentChange} from './DocumentChange';

/** The fields that the server changes without writing an entry. */
const UNCHAINED_FIELDS: readonly (keyof Fund)[] = ['inviteCode', 'peopleCount'];

const COMMIT_FIELDS: readonly (keyof Fund)[] = [
  ...UNCHAINED_FIELDS,
  'headSeq',
  'headHash',
  'headSeal',
  'amountSumMinor',
];

/** Whether the update can be tampering or its repair. Decided without a read. */
function doesUpdateNeedAudit(
  sealKeys: SealKeys,
  before: Fund,
  after: Fund,
): boolean {
  const changedFields = listChangedFields(before, after);
  const hasChangeOutside = (fields: readonly (keyof Fund)[]): boolean =>
    changedFields.some(field => !fields.includes(field));

  if (after.headSeq <= before.headSeq) {
    return (
      hasChangeOutside(UNCHAINED_FIELDS) ||
      after.peopleCount < before.peopleCount
    );
  }
  if (!after.alarm) {
    // Only the server can seal a higher head, so it also wrote the settings.
    return (
      !isHeadSealed(sealKeys, after) ||
      hasChangeOutside([...COMMIT_FIELDS, ...SETTINGS_FIELDS])
    );
  }
  // Recording continues under an alarm, and must not cost an audit per commit.
  const mayRestoreHead = before.headSeq < (after.alarm.firstBadSeq ?? 0);
  return (
    mayRestoreHead ||
    !isHeadAuthentic(sealKeys, after) ||
    isHeadSealed(sealKeys, before) !== isHeadSealed(sealKeys, after) ||
    hasChangeOutside(COMMIT_FIELDS)
  );
}

function doesWriteNeedAudit(
  sealKeys: SealKeys,
  before: Fund | null,
  after: Fund | null,
): boolean {
  if (!after) {
    // A deleted fund may since have been created again with an older head.
    return true;
  }
  if (!before) {
    return (
      after.headSeq > 0 ||
      after.alarm !== null ||
      !isHeadSealed(sealKeys, after)
    );
  }
  return doesUpdateNeedAudit(sealKeys, before, after);
}

/** The previous head and alarm are evidence that the write itself may have erased. */
export async function checkFundChange(
  dependencies: Dependencies,
  fundId: string,
  change: DocumentChange,
): Promise<void> {
  const before = toFund(change.before);
  if (doesWriteNeedAudit(dependencies.sealKeys, before, toFund(change.after))) {
    await auditFund(
      dependencies,
      fundId,
      before ? listStoredCheckpoints(before) : [],
    );
  }
}
