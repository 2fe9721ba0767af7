import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import type {Fault} from '@ledger/integrity/faults';
import {formatFingerprint} from '@ledger/integrity/hash';
import {formatMoney} from '@ledger/money/formatMoney';
import {parseRecord} from '@ledger/integrity/record';
import {computeTotals} from '@ledger/queries/totals';
import {verifyFund} from '@ledger/integrity/verify';
import {getErrorMessage, resolvePathArgument} from './commandLine';

const USAGE =
  'Usage: npm run -s verify -- FILE [--checkpoint SEQ:HASH] [--json]';
const EXIT_CODES = {verified: 0, broken: 1, invalidInput: 2};

const FAULT_DESCRIPTIONS: Record<Fault['kind'], string> = {
  gap: 'is missing or repeated',
  link: 'does not link to the entry before it',
  content: 'does not match its hash',
  headMismatch: 'is missing, or disagrees with the head or the checkpoint',
};

function describeFault({kind, firstBadSeq}: Fault): string {
  return firstBadSeq === null
    ? `Broken (${kind}): the fund's terms, status or head disagree with its entries.`
    : `Broken (${kind}): entry #${firstBadSeq} ${FAULT_DESCRIPTIONS[kind]}.`;
}

function parseCheckpoint(text: string): {seq: number; hash: string} {
  const [, seq, hash] =
    /^(\d+):([0-9a-f]{64})$/.exec(text.trim().toLowerCase()) ?? [];
  if (seq === undefined || hash === undefined) {
    throw new Error(
      `--checkpoint must be SEQ:HASH with 64 hex digits, got "${text}".`,
    );
  }
  return {seq: Number(seq), hash};
}

function readRecord(filePath: string): ReturnType<typeof parseRecord> {
  const bytes = readFileSync(resolvePathArgument(filePath));
  try {
    return parseRecord(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new Error(
      `${filePath} is not a Tallypot record: ${getErrorMessage(error)}`,
    );
  }
}

function runVerification(): number {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      checkpoint: {type: 'string', multiple: true},
      json: {type: 'boolean'},
    },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const checkpoints = (values.checkpoint ?? []).map(parseCheckpoint);
  const {fund, entries, hasWarning} = readRecord(filePath);
  const fault = verifyFund({fund, entries, checkpoints, organizerIds: null});
  const totals = computeTotals(entries, fund.targetMinor);
  const status = fault ? 'broken' : 'verified';

  if (hasWarning) {
    console.error('Warning: the fund was Broken when this file was exported.');
  }
  if (values.json) {
    console.log(
      JSON.stringify({status, kind: null, firstBadSeq: null, ...fault, totals}),
    );
  } else if (fault) {
    console.log(describeFault(fault));
  } else {
    console.log(
      `Verified: ${entries.length} entries, fingerprint ${formatFingerprint(fund.headHash)}.`,
    );
    for (const [name, amountMinor] of Object.entries(totals)) {
      console.log(
        `${name.padEnd(14)}${formatMoney(amountMinor, fund.currency, 'en-US')}`,
      );
    }
  }
  return EXIT_CODES[status];
}

try {
  process.exitCode = runVerification();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = EXIT_CODES.invalidInput;
}
