import {listDifferences, type Difference} from './differences';
import {findEntry} from './entries';
import {HEAD_FAULT, isSameFault, type Fault} from './faults';
import {GENESIS_HASH} from './hash';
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
  | 'unsealed'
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

/** Null unless the fund is Broken. */
export function getFindings(replica: Replica): Findings | null {
  const fault = getFault(replica.verdict);
  return (
    fault && {
      kind: fault.kind,
      firstBadSeq: fault.firstBadSeq,
      cause: diagnoseFault(replica, fault),
      differences: listDifferences(replica),
      isForked: isChainForked(replica),
    }
  );
}
