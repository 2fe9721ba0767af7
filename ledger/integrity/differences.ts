import {findEntry, type Entry} from '../documents/entries';
import {HEAD_FAULT, isSameFault} from './faults';
import type {Fund} from '../documents/funds';
import {
  HASHED_ENTRY_FIELDS,
  isSameHashInput,
  type HashedEntryField,
} from './hash';
import {getFault, type Replica} from './replica';
import {listOrganizerIds} from '../recording/roles';
import {replaySettings, SETTINGS_FIELDS, type FundSettings} from '../terms';

export type EntryField = HashedEntryField | 'hash';

interface Change<Value, Field> {
  expected: Value;
  current: Value;
  fields: Field[];
}

export type Difference =
  | ({kind: 'changed'} & Change<Entry, EntryField>)
  /** `noOriginal`: the entry fails, and the device never verified a copy of it. */
  | {
      kind: 'deleted' | 'added' | 'noOriginal' | 'forbidden' | 'newest';
      entry: Entry;
    }
  | ({
      kind: 'terms' | 'founding';
      /** Where `expected` comes from. */
      source: 'device' | 'chain';
    } & Change<FundSettings, keyof FundSettings>)
  | {kind: 'organizers'; expectedIds: string[]; currentIds: string[]}
  | {kind: 'head'; expected: Fund; current: Fund};

const CHAIN_FIELDS: readonly EntryField[] = ['prevHash', 'hash'];
const CONTENT_FIELDS = HASHED_ENTRY_FIELDS.filter(
  field => !CHAIN_FIELDS.includes(field),
);

function compareFields<Value, Field extends keyof Value>(
  expected: Value,
  current: Value,
  fields: readonly Field[],
): Change<Value, Field> | null {
  const changedFields = fields.filter(
    field => !isSameHashInput(expected[field], current[field]),
  );
  return changedFields.length > 0
    ? {expected, current, fields: changedFields}
    : null;
}

/** Pairs entries by clientId, which is the document id and so survives any edit. */
function listAlteredEntries({entries, verified}: Replica): Difference[] {
  const currentById = new Map(entries.map(entry => [entry.clientId, entry]));
  const differences: Difference[] = [];
  for (const original of verified?.entries ?? []) {
    const current = currentById.get(original.clientId);
    if (!current) {
      differences.push({kind: 'deleted', entry: original});
      continue;
    }
    // A rewrite changes every later hash, so hashes count only as the first difference.
    const change =
      compareFields(original, current, CONTENT_FIELDS) ??
      (differences.length === 0
        ? compareFields(original, current, CHAIN_FIELDS)
        : null);
    if (change) {
      differences.push({kind: 'changed', ...change});
    }
  }
  return differences;
}

/** Omits entries that extend the verified copy under a sealed head: recording continues while Broken. */
function listUnknownEntries({
  fund,
  entries,
  verified,
  verdict,
}: Replica): Difference[] {
  const fault = getFault(verdict);
  const failingEntry = fault?.firstBadSeq
    ? findEntry(entries, fault.firstBadSeq)
    : undefined;
  const isExtensionUnsealed =
    verified !== null && isSameFault(fault, HEAD_FAULT);
  const verifiedHeadSeq = verified?.fund.headSeq ?? 0;
  const knownIds = new Set(verified?.entries.map(({clientId}) => clientId));
  return entries
    .filter(({clientId}) => !knownIds.has(clientId))
    .flatMap((entry): Difference[] => {
      const isInserted = verified !== null && entry.seq <= verifiedHeadSeq;
      if (isInserted || isExtensionUnsealed || entry.seq > fund.headSeq) {
        return [{kind: 'added', entry}];
      }
      return entry === failingEntry ? [{kind: 'noOriginal', entry}] : [];
    });
}

/** Replays the device's originals, then whatever was recorded after them. */
function replayTrustedSettings({
  fund,
  entries,
  verified,
}: Replica): ReturnType<typeof replaySettings> {
  if (!verified) {
    return replaySettings(fund.founding, entries);
  }
  const laterEntries = entries.filter(({seq}) => seq > verified.fund.headSeq);
  return replaySettings(
    verified.fund.founding,
    verified.entries.concat(laterEntries),
  );
}

function compareTerms(
  {fund, verified}: Replica,
  expected: FundSettings,
): Difference[] {
  const change = compareFields(expected, fund, SETTINGS_FIELDS);
  if (!change) {
    return [];
  }
  const wasSeen = change.fields.every(
    field => verified?.fund[field] === expected[field],
  );
  return [{kind: 'terms', source: wasSeen ? 'device' : 'chain', ...change}];
}

function compareFounding({fund, verified}: Replica): Difference[] {
  const change =
    verified &&
    compareFields(
      replaySettings(verified.fund.founding, []).settings,
      replaySettings(fund.founding, []).settings,
      SETTINGS_FIELDS,
    );
  return change ? [{kind: 'founding', source: 'device', ...change}] : [];
}

function compareOrganizers(
  {people: {memberships}}: Replica,
  organizerIds: ReadonlySet<string>,
): Difference[] {
  const expectedIds = [...organizerIds].sort();
  const currentIds = listOrganizerIds(memberships).sort();
  // A vanished fund that is known only from its checkpoint has no memberships.
  return memberships.length === 0 || expectedIds.join() === currentIds.join()
    ? []
    : [{kind: 'organizers', expectedIds, currentIds}];
}

function compareHead({fund, verified}: Replica): Difference[] {
  return verified &&
    fund.headSeq <= verified.fund.headSeq &&
    compareFields(verified.fund, fund, ['headSeq', 'headHash'])
    ? [{kind: 'head', expected: verified.fund, current: fund}]
    : [];
}

/** The only evidence of an unsealed head on a device that accepted it, or has no earlier copy. */
function listUnsealedHeadEntry({entries, verdict}: Replica): Difference[] {
  const entry = entries.at(-1);
  return entry && !verdict.fault && isSameFault(verdict.alarm, HEAD_FAULT)
    ? [{kind: 'newest', entry}]
    : [];
}

/** How a Broken fund differs from the copy that last verified, and from its own chain. */
export function listDifferences(replica: Replica): Difference[] {
  const {settings, organizerIds} = replayTrustedSettings(replica);
  const differences = [
    ...listAlteredEntries(replica),
    ...listUnknownEntries(replica),
    ...compareTerms(replica, settings),
    ...compareFounding(replica),
    ...compareOrganizers(replica, organizerIds),
  ];
  // Most differences also move the head, so it is reported only on its own.
  return differences.length > 0
    ? differences
    : [...compareHead(replica), ...listUnsealedHeadEntry(replica)];
}
