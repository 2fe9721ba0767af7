import * as v from 'valibot';
import {isCalendarDate} from './calendar';
import {LIMITS, MAX_LENGTH, MIN_FUND_NAME_LENGTH} from './limits';
import {isCurrencyCode} from './money/currencies';
import {cleanText, countCharacters, normalizeCode} from './text';

/** Schema messages are these codes, which forms translate. They never quote the input. */
export type FieldError =
  | 'email'
  | 'code'
  | 'displayName'
  | 'fundName'
  | 'description'
  | 'currency'
  | 'date'
  | 'recipient'
  | 'receiptNote'
  | 'memo'
  | 'category';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const MAX_TIMESTAMP = 8.64e15;

function createTextSchema(
  minLength: number,
  maxLength: number,
  error: FieldError,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(error),
    v.transform(cleanText),
    v.check(text => {
      const length = countCharacters(text);
      return length >= minLength && length <= maxLength;
    }, error),
  );
}

function createOptionalTextSchema(
  maxLength: number,
  error: FieldError,
): v.NullishSchema<v.GenericSchema<string, string | null>, null> {
  return v.nullish(
    v.pipe(
      createTextSchema(0, maxLength, error),
      v.transform(text => text || null),
    ),
    null,
  );
}

export const emailSchema = v.pipe(
  v.string('email'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, 'email'),
  v.rfcEmail('email'),
  v.regex(/@[^.]+\./, 'email'),
);

export const codeSchema = v.pipe(
  v.string('code'),
  v.transform(normalizeCode),
  v.length(CODE_LENGTH, 'code'),
);

export const displayNameSchema = createTextSchema(
  1,
  MAX_LENGTH.displayName,
  'displayName',
);
export const fundNameSchema = createTextSchema(
  MIN_FUND_NAME_LENGTH,
  MAX_LENGTH.fundName,
  'fundName',
);
export const descriptionSchema = createTextSchema(
  0,
  MAX_LENGTH.description,
  'description',
);
export const recipientSchema = createTextSchema(
  1,
  MAX_LENGTH.recipient,
  'recipient',
);
export const receiptNoteSchema = createOptionalTextSchema(
  MAX_LENGTH.receiptNote,
  'receiptNote',
);
export const memoSchema = createOptionalTextSchema(MAX_LENGTH.memo, 'memo');
export const categorySchema = createOptionalTextSchema(
  MAX_LENGTH.category,
  'category',
);

export const currencySchema = v.pipe(
  v.string('currency'),
  v.check(isCurrencyCode, 'currency'),
);
export const calendarDateSchema = v.pipe(
  v.string('date'),
  v.check(isCalendarDate, 'date'),
);

export const wholeNumberSchema = v.pipe(
  v.number(),
  v.safeInteger(),
  v.minValue(0),
);
export const amountSchema = v.pipe(
  wholeNumberSchema,
  v.minValue(1),
  v.maxValue(LIMITS.amountMinor),
);
export const seqSchema = v.pipe(wholeNumberSchema, v.minValue(1));
export const timestampSchema = v.pipe(
  wholeNumberSchema,
  v.maxValue(MAX_TIMESTAMP),
);

// Ids become Firestore path segments, so these patterns exclude slashes and dots.
export const uuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const fundIdSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/));
export const personIdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9-]{1,128}$/),
);
export const hashSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
