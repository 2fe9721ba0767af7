import {listDifferences, type Difference} from './differences';
import {findEntry, type Entry} from '../documents/entries';
import {HEAD_FAULT, isSameFault, TERMS_FAULT, type Fault} from './faults';
import {findForbiddenEntry} from './forbiddenEntries';
import {computeFundId, GENESIS_HASH} from './hash';
import {getFault, type Replica} from './replica';

/** Finer than the kind of a fault, so that the report can say what happened. */
type FaultCause =
  | 'changed'
  | 'unlinked'
  | 'deleted'
  | 'repeated'
  | 'pastHead'
  | 'rewritten'
  | 'terms'
  | 'forbidden'
  | 'unsealed'
  | 'unconfirmed'
  | 'vanished';

export interface Findings extends Fault {
  cause: FaultCause;
  differences: Difference[];
  isForked: boolean;
}

function diagnoseHeadMismatch(
  {fund, entries, verdict}: Replica,
  firstBadSeq: number | null,
): FaultCause {
  if (firstBadSeq === null) {
    // A device cannot check a seal. Its own HEAD_FAULT means that the fund is
    // gone, or that the head of an empty fund was altered.
    const isEmptyHeadAltered =
      fund.headSeq === 0 && fund.headHash !== GENESIS_HASH;
    return isSameFault(verdict.fault, HEAD_FAULT) && !isEmptyHeadAltered
      ? 'vanished'
      : 'unsealed';
  }
  // The server audited with this device's checkpoint and raised no alarm, so
  // the seal of that checkpoint is invalid.
  if (verdict.alarm === null && verdict.auditedAt !== null) {
    return 'unconfirmed';
  }
  if (!findEntry(entries, firstBadSeq)) {
    return 'deleted';
  }
  return firstBadSeq > fund.headSeq ? 'pastHead' : 'rewritten';
}

function diagnoseFault(
  replica: Replica,
  {kind, firstBadSeq}: Fault,
): FaultCause {
  const {fund, entries} = replica;
  if (kind === 'headMismatch') {
    return diagnoseHeadMismatch(replica, firstBadSeq);
  }
  // Every hash covers the currency, so altering it fails the first entry.
  if (firstBadSeq === null || fund.currency !== fund.founding.currency) {
    return 'terms';
  }
  if (kind === 'gap') {
    return findEntry(entries, firstBadSeq) ? 'repeated' : 'deleted';
  }
  return kind === 'link' ? 'unlinked' : 'changed';
}

/** Whether another entry now holds the seq of a deleted one, as after a commit on top of a rollback. */
function isChainForked({entries, verified}: Replica): boolean {
  const currentIds = new Set(entries.map(({clientId}) => clientId));
  const knownIds = new Set(verified?.entries.map(({clientId}) => clientId));
  return entries.some(({seq, clientId}) => {
    const original = verified?.entries[seq - 1];
    return (
      original !== undefined &&
      !knownIds.has(clientId) &&
      !currentIds.has(original.clientId)
    );
  });
}

function findEntryBehindTermsFault(
  {fund, entries}: Replica,
  fault: Fault,
): Entry | undefined {
  // With an altered founder, every entry of the real one would look forbidden.
  const isChainIntact =
    isSameFault(fault, TERMS_FAULT) && computeFundId(fund.founding) === fund.id;
  return isChainIntact ? findForbiddenEntry(fund.founding, entries) : undefined;
}

/** Null unless the fund is Broken. */
export function getFindings(replica: Replica): Findings | null {
  const fault = getFault(replica.verdict);
  if (!fault) {
    return null;
  }
  const findings: Findings = {
    kind: fault.kind,
    firstBadSeq: fault.firstBadSeq,
    cause: diagnoseFault(replica, fault),
    differences: listDifferences(replica),
    isForked: isChainForked(replica),
  };
  const entry = findEntryBehindTermsFault(replica, fault);
  if (!entry) {
    return findings;
  }
  // Under such an alarm the entry was written directly, so a restore can remove it.
  const isUnsealed = replica.verdict.alarm?.kind === 'headMismatch';
  return {
    ...findings,
    firstBadSeq: entry.seq,
    cause: isUnsealed ? 'unsealed' : 'forbidden',
    differences: [{kind: 'forbidden', entry}, ...findings.differences],
  };
}
