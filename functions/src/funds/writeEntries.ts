import {appendEntry} from '@ledger/integrity/chain';
import {EMPTY_CONTENT, type Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {createUuid} from '@ledger/ids';
import type {SettingsChange} from '@ledger/documents/payloads';
import {getEntriesRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {sealCommit} from '../integrity/seal';
import type {FundContext} from './fundTransaction';
import {listChangedFields} from './listChangedFields';

/** Writes `entries` and the head of `extendedFund`, the result of appending them. */
export function writeEntries(
  {sealKeys, getTime}: Dependencies,
  {transaction, fundRef, fund}: FundContext,
  extendedFund: Fund,
  entries: readonly Entry[],
): void {
  for (const entry of entries) {
    transaction.create(getEntriesRef(fundRef).doc(entry.clientId), entry);
  }
  const nextFund = sealCommit(sealKeys, fund, extendedFund, getTime());
  // Writing the whole fund would replace tampered values with parser defaults.
  transaction.update(
    fundRef,
    Object.fromEntries(
      listChangedFields(fund, nextFund).map(field => [field, nextFund[field]]),
    ),
  );
}

export function writeSettingsEntry(
  dependencies: Dependencies,
  context: FundContext,
  actorId: string,
  change: SettingsChange,
): void {
  const now = dependencies.getTime();
  const {fund, entry} = appendEntry(
    context.fund,
    {
      ...EMPTY_CONTENT,
      clientId: createUuid(),
      type: 'settings',
      actorId,
      payload: change,
      createdAt: now,
    },
    now,
  );
  writeEntries(dependencies, context, fund, [entry]);
}
