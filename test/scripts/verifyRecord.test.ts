import roof from '../fixtures/records/roof.json';
import {runVerify} from '../support/runVerify';

const RECORDS = 'test/fixtures/records';

test('exits 0 and prints the totals of a verified record', () => {
  const {status, stdout} = runVerify(`${RECORDS}/roof.json`, '--json');

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    status: 'verified',
    kind: null,
    firstBadSeq: null,
    totals: {
      pledged: 20_000,
      collected: 15_000,
      spent: 10_000,
      remaining: 5_000,
      stillToRaise: 135_000,
      outstanding: 5_000,
    },
  });
});

test('exits 1 when the record stops short of the checkpoint', () => {
  const {status, stdout} = runVerify(
    `${RECORDS}/rolled-back.json`,
    '--checkpoint',
    `3:${roof.fund.headHash}`,
  );

  expect(status).toBe(1);
  expect(stdout).toContain('Broken (headMismatch): entry #3');
});

test('exits 2 when the file is not a record', () => {
  const {status, stderr} = runVerify('package.json');

  expect(status).toBe(2);
  expect(stderr).toContain('package.json is not a Tallypot record');
});
