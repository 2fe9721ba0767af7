import {listDifferences} from '@ledger/integrity/differences';
import {buildChain} from '../buildChain';
import {
  alterEntry,
  alterFund,
  contribution,
  createContent,
  createReplica,
  pledge,
  spending,
} from './replicas';
import {extended, original, tampered} from './tamperedCopies';

async function compareCopies(...parameters: Parameters<typeof createReplica>) {
  return listDifferences(await createReplica(...parameters));
}

describe('entries', () => {
  test('lists each changed field with both versions', async () => {
    const current = alterEntry(original, 3, {
      amountMinor: 520_00,
      memo: 'Tiles',
    });

    expect(await compareCopies(original, current)).toEqual([
      {
        kind: 'changed',
        expected: original.entries[2],
        current: current.entries[2],
        fields: ['amountMinor', 'memo'],
      },
    ]);
  });

  test('finds the altered entry of a rewritten chain that fails only at its head', async () => {
    expect(await compareCopies(original, tampered.rewrite)).toMatchObject([
      {kind: 'changed', expected: {seq: 1}, fields: ['amountMinor']},
    ]);
  });

  test('lists a hash that changed on its own', async () => {
    expect(await compareCopies(original, tampered.link)).toMatchObject([
      {kind: 'changed', fields: ['prevHash']},
    ]);
  });

  test('takes a deleted entry from the verified copy', async () => {
    expect(await compareCopies(original, tampered.gap)).toEqual([
      {kind: 'deleted', entry: original.entries[1]},
    ]);
  });

  test('lists both sides of a commit on top of a rollback', async () => {
    expect(await compareCopies(original, tampered.fork)).toMatchObject([
      {kind: 'deleted', entry: {clientId: 'spending'}},
      {kind: 'added', entry: {clientId: 'gift'}},
    ]);
  });

  test.each([
    ['repeat', 'copy'],
    ['pastHead', 'gift'],
    ['unsealed', 'gift'],
  ] as const)('lists the added entry for %s', async (name, clientId) => {
    expect(await compareCopies(original, tampered[name])).toMatchObject([
      {kind: 'added', entry: {clientId}},
    ]);
  });

  test('omits an entry that was committed normally while Broken', async () => {
    const current = alterEntry(extended, 3, {amountMinor: 520_00});

    expect(await compareCopies(original, current)).toMatchObject([
      {kind: 'changed'},
    ]);
  });

  test('lists the current version of the failing entry on a new device', async () => {
    expect(await compareCopies(null, tampered.amount)).toEqual([
      {kind: 'noOriginal', entry: tampered.amount.entries[2]},
    ]);
  });
});

describe('the fund', () => {
  test('lists changed terms and status', async () => {
    const current = alterFund(tampered.target, {status: 'archived'});

    expect(await compareCopies(original, current)).toMatchObject([
      {kind: 'terms', source: 'device', fields: ['targetMinor', 'status']},
    ]);
  });

  test('takes the expected terms from the chain on a new device', async () => {
    expect(await compareCopies(null, tampered.target)).toMatchObject([
      {kind: 'terms', source: 'chain', expected: {targetMinor: 1500_00}},
    ]);
  });

  test('omits terms that a settings entry changed while Broken', async () => {
    const settings = createContent({
      type: 'settings',
      payload: {kind: 'terms', targetMinor: 2000_00},
    });
    const chain = buildChain([pledge, contribution, spending, settings]);

    expect(
      await compareCopies(original, alterEntry(chain, 1, {memo: 'x'})),
    ).toMatchObject([{kind: 'changed'}]);
  });

  test('lists changed founding terms', async () => {
    const current = alterFund(original, {
      founding: {...original.fund.founding, name: 'Party'},
    });

    expect(await compareCopies(original, current)).toMatchObject([
      {kind: 'founding', fields: ['name']},
    ]);
  });

  test('lists organizers that the chain does not account for', async () => {
    expect(await compareCopies(original, original, ['ben', 'ana'])).toEqual([
      {kind: 'organizers', expectedIds: ['ana'], currentIds: ['ana', 'ben']},
    ]);
  });

  test('lists a head that changed on its own', async () => {
    expect(await compareCopies(original, tampered.head)).toMatchObject([
      {kind: 'head'},
    ]);
  });
});
