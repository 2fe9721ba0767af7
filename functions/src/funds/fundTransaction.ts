import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type {Fund} from '@ledger/documents/funds';
import {computeFundId} from '@ledger/integrity/hash';
import {toFund} from '@ledger/documents/snapshots';
import {getFundRef} from '../firestore/references';
import {KeyedMutex} from '../common/KeyedMutex';
import {createRefusal} from '../requests/refusals';

/** An open transaction, and the fund as that transaction read it. */
export interface FundContext {
  transaction: Transaction;
  fundRef: DocumentReference;
  fund: Fund;
}

// Concurrent transactions on one document abort each other and back off, which
// takes far longer than queueing them.
const writeMutex = new KeyedMutex();

/** An entry hashed with a tampered currency would not verify after a repair. */
function getChainCurrency({id, currency, founding}: Fund): string {
  const isTampered =
    currency !== founding.currency && computeFundId(founding) === id;
  return isTampered ? founding.currency : currency;
}

export async function readFundContext(
  firestore: Firestore,
  transaction: Transaction,
  fundId: string,
): Promise<FundContext | null> {
  const fundRef = getFundRef(firestore, fundId);
  const fund = toFund(await transaction.get(fundRef));
  return fund && {transaction, fundRef, fund};
}

/** Runs `update` in a read-write transaction. Refuses a missing fund with `not-found`. */
export function runFundTransaction<Result>(
  firestore: Firestore,
  fundId: string,
  update: (context: FundContext) => Promise<Result>,
): Promise<Result> {
  return writeMutex.runExclusive(fundId, () =>
    firestore.runTransaction(async transaction => {
      const context = await readFundContext(firestore, transaction, fundId);
      if (!context) {
        throw createRefusal('not-found');
      }
      return update({
        ...context,
        fund: {...context.fund, currency: getChainCurrency(context.fund)},
      });
    }),
  );
}

/** Runs `read` on one consistent view, with no locks. Returns null for a missing fund. */
export function readFundConsistently<Result>(
  firestore: Firestore,
  fundId: string,
  read: (context: FundContext) => Promise<Result>,
): Promise<Result | null> {
  return firestore.runTransaction(
    async transaction => {
      const context = await readFundContext(firestore, transaction, fundId);
      return context && read(context);
    },
    {readOnly: true},
  );
}
