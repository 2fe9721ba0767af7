import * as v from 'valibot';
import {parseEntry, type Entry} from '../documents/entries';
import {parseFundHeader, type FundHeader} from '../documents/funds';

const RECORD_FORMAT = 'tallypot-record';
const RECORD_VERSION = 1;

interface FundRecord {
  fund: FundHeader;
  people: readonly {id: string; displayName: string}[];
  entries: readonly Entry[];
}

const recordFileSchema = v.object({
  format: v.literal(RECORD_FORMAT),
  version: v.literal(RECORD_VERSION),
  warning: v.optional(v.unknown()),
  fund: v.looseObject({id: v.string()}),
  entries: v.array(v.unknown()),
});

/** `warning` tells a reader that the fund was Broken when it was exported. */
export function serializeRecord(
  {fund, people, entries}: FundRecord,
  warning?: string,
): string {
  return JSON.stringify(
    {
      format: RECORD_FORMAT,
      version: RECORD_VERSION,
      warning,
      // Parsing drops the invite code, the seal and the server's counters.
      fund: parseFundHeader(fund),
      people: people.map(({id, displayName}) => ({id, displayName})),
      entries,
    },
    null,
    1,
  );
}

/** Throws when `text` is not a record file. A damaged record parses, and fails verification. */
export function parseRecord(
  text: string,
): Omit<FundRecord, 'people'> & {hasWarning: boolean} {
  const file = v.parse(recordFileSchema, JSON.parse(text));
  return {
    fund: parseFundHeader(file.fund),
    entries: file.entries.map(parseEntry),
    hasWarning: file.warning !== undefined,
  };
}
