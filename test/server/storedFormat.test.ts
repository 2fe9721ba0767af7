import {toEntry} from '@ledger/documents/snapshots';
import {computeTotals} from '@ledger/queries/totals';
import {commitDrafts} from '../../dev/client/commitDrafts';
import {auditFund} from '../../functions/src/integrity/auditFund';
import formatOne from '../fixtures/firestore/format-1.json';
import {createSession, dependencies, firestore} from './support/host';

// The fixture is what a release stored. Never regenerate it: migrate instead.
const {fundId, organizerId, documents} = formatOne;

beforeEach(async () => {
  await firestore.recursiveDelete(firestore.doc(`funds/${fundId}`));
  await Promise.all(
    Object.entries(documents).map(([path, data]) =>
      firestore.doc(path).set(data),
    ),
  );
});

test('a format 1 fund passes the audit', async () => {
  expect(await auditFund(dependencies, fundId)).toBeNull();
});

test('a format 1 fund keeps its totals', async () => {
  const {docs} = await firestore
    .collection(`funds/${fundId}/entries`)
    .orderBy('seq')
    .get();

  expect(computeTotals(docs.map(toEntry), 2_000_00)).toMatchObject({
    pledged: 60_00,
    spent: 7_00,
    outstanding: 60_00,
  });
});

test('a format 1 fund takes a new entry', async () => {
  const entries = await commitDrafts(createSession(organizerId), fundId, [
    {type: 'contribution', memberId: null, amountMinor: 1_00},
  ]);

  expect(entries).toMatchObject([{seq: 10}]);
});
