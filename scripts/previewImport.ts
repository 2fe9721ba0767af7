import {readFileSync, statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import * as v from 'valibot';
import {toCalendarDate} from '@ledger/calendar';
import {MONEY_TYPES} from '@ledger/documents/entries';
import {LIMITS} from '@ledger/limits';
import {isCurrencyCode} from '@ledger/money/currencies';
import {parseSheet} from '@ledger/sheets/parseSheet';
import {readRows} from '@ledger/sheets/readRows';
import {DATE_ORDERS, type SheetProblem} from '@ledger/sheets/types';
import {
  describeSheetProblem,
  describeSkipReason,
} from '@utils/describeSheetProblem';
import {createI18n} from '@utils/i18n';
import {getErrorMessage, resolvePathArgument} from './commandLine';

const USAGE =
  'Usage: npm run -s import:preview -- FILE --currency EUR --locale en-US ' +
  '[--type pledge|contribution|spending] [--date-order dayFirst|monthFirst]';
const DATE_ORDER_HINT =
  'Pass --date-order dayFirst or --date-order monthFirst.';
const MAX_REPORTED_SKIP_COUNT = 10;

const optionsSchema = v.object(
  {
    currency: v.pipe(
      v.string(),
      v.toUpperCase(),
      v.check(
        isCurrencyCode,
        '--currency must be an ISO 4217 code, such as EUR.',
      ),
    ),
    locale: v.pipe(
      v.string(),
      v.regex(
        /^[a-z]{2,3}(-[a-z\d]+)*$/i,
        '--locale must be a BCP 47 tag, such as en-US.',
      ),
    ),
    type: v.optional(v.picklist(MONEY_TYPES, USAGE)),
    'date-order': v.optional(v.picklist(DATE_ORDERS, DATE_ORDER_HINT)),
  },
  USAGE,
);

const {t} = createI18n('en');

function createProblemError(
  problem: SheetProblem,
  location: {line?: number; text?: string} = {},
  details: string[] = [],
): Error {
  const message = describeSheetProblem(problem, t, location);
  return new Error([message, ...details].join('\n'));
}

function readSheetText(filePath: string): string {
  const absolutePath = resolvePathArgument(filePath);
  if (statSync(absolutePath).size > LIMITS.sheetBytes) {
    throw createProblemError('tooLarge');
  }
  return readFileSync(absolutePath, 'utf8');
}

function printPreview(): void {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      currency: {type: 'string'},
      locale: {type: 'string'},
      type: {type: 'string'},
      'date-order': {type: 'string'},
    },
  });
  const [filePath] = v.parse(
    v.strictTuple([v.string(USAGE)], USAGE),
    positionals,
  );
  const {
    currency,
    locale,
    type: defaultType,
    'date-order': dateOrder,
  } = v.parse(optionsSchema, values);
  const options = {
    currency,
    locale,
    defaultType,
    dateOrder,
    today: toCalendarDate(Date.now()),
  };

  const parsed = parseSheet(readSheetText(filePath), options);
  if (!parsed.ok) {
    throw createProblemError(parsed.problem, parsed);
  }
  const reading = readRows(parsed.sheet, options);
  if (reading.dateQuestion && !dateOrder) {
    throw createProblemError('ambiguousDates', reading.dateQuestion, [
      DATE_ORDER_HINT,
    ]);
  }
  const skipped = reading.skipped.map(({line, reason}) => ({
    line,
    reason: describeSkipReason(reason, t),
  }));
  if (reading.problem) {
    const details = skipped
      .slice(0, MAX_REPORTED_SKIP_COUNT)
      .map(({line, reason}) => `Line ${line}: ${reason}`);
    throw createProblemError(reading.problem, {}, details);
  }
  const rows = reading.rows.map(({type, name, amountMinor, memo, date}) => ({
    type,
    name,
    amountMinor,
    memo,
    date,
  }));
  console.log(JSON.stringify({rows, skipped}, null, 2));
}

try {
  printPreview();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
