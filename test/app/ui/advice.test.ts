import {getFindings} from '@ledger/integrity/diagnosis';
import {updateVerdict} from '@ledger/integrity/replica';
import {chooseAdvice} from '@screens/IntegrityReport/chooseAdvice';
import {buildChain} from '../../ledger/buildChain';
import {alterFund, createReplica} from '../../ledger/trail/replicas';
import {extended, original, tampered} from '../../ledger/trail/tamperedCopies';

const forbidden = buildChain([{type: 'spending', actorId: 'ben'}]);
const forgedAndForbidden = alterFund(forbidden, {
  alarm: tampered.unsealed.fund.alarm,
});

test.each([
  ['a changed amount', original, tampered.amount, ['review', 'restore']],
  [
    'a rollback',
    original,
    tampered.rollback,
    ['review', 'pauseRecording', 'restore'],
  ],
  [
    'a commit on top of a rollback',
    original,
    tampered.fork,
    ['review', 'forked'],
  ],
  ['a forbidden entry', null, forbidden, ['review', 'forbidden']],
  [
    'a forged entry that the device accepted',
    extended,
    tampered.unsealed,
    ['review', 'pauseRecording', 'unsealed'],
  ],
  [
    'a forged entry that is also forbidden',
    null,
    forgedAndForbidden,
    ['review', 'pauseRecording', 'unsealed'],
  ],
])('advises on %s', async (_, verified, current, expectedKeys) => {
  const replica = await createReplica(verified, current);

  expect(chooseAdvice(getFindings(replica)).keys).toEqual(expectedKeys);
});

test('advises no restore once the server has cleared a forged entry that the device accepted', async () => {
  const replica = updateVerdict(await createReplica(extended, original), {
    alarm: null,
    auditedAt: 1,
  });

  expect(chooseAdvice(getFindings(replica)).keys).toEqual([
    'notShared',
    'unconfirmed',
  ]);
});
