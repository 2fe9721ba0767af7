import * as v from 'valibot';
import type {DraftRefusal, DraftResult, UnparsedDraft} from '../api';
import {hasCapacity} from './capacity';
import {appendEntry} from '../integrity/chain';
import {getChangedGuest, toEntryContents} from './draftEffects';
import {draftSchema, getReversedSeq, listPersonIds, type Draft} from './drafts';
import {
  findEntry,
  isMoneyType,
  type Entry,
  type EntryContent,
} from '../documents/entries';
import type {Fund} from '../documents/funds';
import {hashEntry} from '../integrity/hash';
import type {Guest, Membership} from '../documents/people';
import {canCommitDraft} from './roles';
import {areTermsAcceptable} from '../terms';

/** The documents that a transaction must read, besides the fund, before `planCommit`. */
export interface CommitReads {
  clientIds: string[];
  /** Read the entry with each seq, and any entry that reverses it. */
  reversedSeqs: number[];
  personIds: string[];
}

export interface CommitInput {
  actorId: string;
  drafts: readonly UnparsedDraft[];
  serverTime: number;
  fund: Fund;
  /** At least the existing documents that `listCommitReads` names. */
  entries: readonly Entry[];
  memberships: readonly Membership[];
  guests: readonly Guest[];
}

export interface CommitPlan {
  results: DraftResult[];
  /** The fund after the commit, with its head not yet sealed. */
  fund: Fund;
  newEntries: Entry[];
  changedGuests: Guest[];
}

/** What the transaction has read, updated by each accepted draft. */
interface CommitState {
  fund: Fund;
  entries: Entry[];
  guests: Map<string, Guest>;
}

function parseDraft(unparsed: UnparsedDraft): Draft | null {
  const result = v.safeParse(draftSchema, unparsed, {abortEarly: true});
  return result.success ? result.output : null;
}

export function listCommitReads(
  actorId: string,
  unparsedDrafts: readonly UnparsedDraft[],
): CommitReads {
  const drafts = unparsedDrafts.flatMap(unparsed => parseDraft(unparsed) ?? []);
  return {
    clientIds: [...new Set(unparsedDrafts.map(draft => draft.clientId))],
    reversedSeqs: [
      ...new Set(drafts.flatMap(draft => getReversedSeq(draft) ?? [])),
    ],
    personIds: [...new Set([actorId, ...drafts.flatMap(listPersonIds)])],
  };
}

function checkAccess(
  draft: Draft,
  state: CommitState,
  input: CommitInput,
): DraftRefusal | null {
  const actor = input.memberships.find(({userId}) => userId === input.actorId);
  if (actor?.status !== 'active') {
    return 'removed';
  }
  if (state.fund.status === 'archived') {
    return 'archived';
  }
  return canCommitDraft(actor, draft) ? null : 'role';
}

function checkPeople(
  draft: Draft,
  state: CommitState,
  input: CommitInput,
): DraftRefusal | null {
  const changedGuest = getChangedGuest(draft, state.guests);
  const isKnownPerson = (id: string): boolean =>
    id === changedGuest?.id ||
    state.guests.has(id) ||
    input.memberships.some(({userId}) => userId === id);
  return listPersonIds(draft).every(isKnownPerson) ? null : 'invalid';
}

function checkSettings(
  draft: Draft,
  state: CommitState,
  input: CommitInput,
): DraftRefusal | null {
  if (draft.type !== 'settings') {
    return null;
  }
  const {change} = draft;
  if (change.kind !== 'terms') {
    return state.guests.has(change.personId) ? null : 'invalid';
  }
  const hasChangedField = Object.keys(change).length > 1;
  return hasChangedField &&
    areTermsAcceptable(change, state.fund.currency, input.serverTime)
    ? null
    : 'invalid';
}

function checkReversal(draft: Draft, state: CommitState): DraftRefusal | null {
  const reversedSeq = getReversedSeq(draft);
  if (reversedSeq === null) {
    return null;
  }
  const original = findEntry(state.entries, reversedSeq);
  if (!original || !isMoneyType(original.type)) {
    return 'invalid';
  }
  // The reversal would copy an altered amount into the chain, where no repair can reach it.
  if (hashEntry(original, state.fund.currency) !== original.hash) {
    return 'invalid';
  }
  return state.entries.some(({reversesSeq}) => reversesSeq === reversedSeq)
    ? 'already-reversed'
    : null;
}

function checkCapacity(
  draft: Draft,
  {fund, guests}: CommitState,
): DraftRefusal | null {
  const guest = getChangedGuest(draft, guests);
  const addsPerson = guest !== null && !guests.has(guest.id);
  return hasCapacity(fund, draft, addsPerson) ? null : 'fund-full';
}

function appendContent(
  content: EntryContent,
  state: CommitState,
  serverTime: number,
): Entry {
  const {fund, entry} = appendEntry(state.fund, content, serverTime);
  state.fund = fund;
  state.entries.push(entry);
  return entry;
}

/** Returns the entry that has the draft's clientId. */
function applyDraft(
  draft: Draft,
  state: CommitState,
  {actorId, serverTime}: CommitInput,
): Entry {
  const guest = getChangedGuest(draft, state.guests);
  if (guest) {
    if (!state.guests.has(guest.id)) {
      state.fund = {...state.fund, peopleCount: state.fund.peopleCount + 1};
    }
    state.guests.set(guest.id, guest);
  }
  const [content, replacement] = toEntryContents(draft, actorId, state.entries);
  const entry = appendContent(content, state, serverTime);
  return replacement ? appendContent(replacement, state, serverTime) : entry;
}

function commitDraft(
  unparsed: UnparsedDraft,
  state: CommitState,
  input: CommitInput,
): DraftResult {
  const {clientId} = unparsed;
  const createRefusal = (reason: DraftRefusal): DraftResult => ({
    clientId,
    status: 'refused',
    reason,
  });

  // A retry must succeed even if the role or the fund's status changed since.
  const existing = state.entries.find(entry => entry.clientId === clientId);
  if (existing) {
    return existing.actorId === input.actorId
      ? {clientId, status: 'committed', entry: existing}
      : createRefusal('invalid');
  }

  const draft = parseDraft(unparsed);
  if (!draft) {
    return createRefusal('invalid');
  }
  const refusal =
    checkAccess(draft, state, input) ??
    checkPeople(draft, state, input) ??
    checkSettings(draft, state, input) ??
    checkReversal(draft, state) ??
    checkCapacity(draft, state);
  if (refusal) {
    return createRefusal(refusal);
  }
  const entry = applyDraft(draft, state, input);
  return {clientId, status: 'committed', entry};
}

/** Decides each draft in order. A refused draft changes nothing and blocks no other. */
export function planCommit(input: CommitInput): CommitPlan {
  const state: CommitState = {
    fund: input.fund,
    entries: [...input.entries],
    guests: new Map(input.guests.map(guest => [guest.id, guest])),
  };
  const results = input.drafts.map(draft => commitDraft(draft, state, input));
  return {
    results,
    fund: state.fund,
    newEntries: state.entries.slice(input.entries.length),
    changedGuests: [...state.guests.values()].filter(
      guest => !input.guests.includes(guest),
    ),
  };
}
