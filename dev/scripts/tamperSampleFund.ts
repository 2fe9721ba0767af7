import {COLLECTIONS} from '@ledger/documents/collections';
import {formatMoney} from '@ledger/money/formatMoney';
import {connectAdmin} from '../backend/connectAdmin';
import {DEVELOPMENT_PORTS as ports} from '../ports';
import {isHttpServerUp} from '../process/httpServers';
import {parseFlag} from '../process/parseFlag';
import {CommandError, runCommand} from '../process/runCommand';
import {
  getSampleClientId,
  SAMPLE_FUND,
  TAMPER_TARGET,
} from '../sample/sampleFund';

const ALTERED_AMOUNT_MINOR = 520_00;

runCommand(async () => {
  const isRestoring = parseFlag('--restore');
  if (!(await isHttpServerUp(ports.hub))) {
    throw new CommandError(
      'The emulators are not running: start `npm run dev` in another terminal first.',
    );
  }

  const {adminFirestore} = connectAdmin(ports);
  const funds = await adminFirestore
    .collection(COLLECTIONS.funds)
    .where('founding.nonce', '==', SAMPLE_FUND.nonce)
    .get();
  const [fund] = funds.docs;
  if (!fund) {
    throw new CommandError(
      'The sample fund does not exist: recreate it with `npm run dev -- --fresh`.',
    );
  }

  const amountMinor = isRestoring
    ? TAMPER_TARGET.amountMinor
    : ALTERED_AMOUNT_MINOR;
  await fund.ref
    .collection(COLLECTIONS.entries)
    .doc(getSampleClientId(TAMPER_TARGET.seq))
    .update({amountMinor});

  const amount = formatMoney(amountMinor, SAMPLE_FUND.currency, 'en');
  console.log(
    `Entry ${TAMPER_TARGET.seq} of "${SAMPLE_FUND.name}" now says ${amount} in the database.`,
  );
  console.log(
    isRestoring
      ? 'That is its original amount.'
      : 'Undo this with `npm run dev:tamper -- --restore`.',
  );
  return 0;
});
