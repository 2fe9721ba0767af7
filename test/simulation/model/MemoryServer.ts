import type {CallableRequest, DraftResult} from '@ledger/api';
import {appendEntry} from '@ledger/integrity/chain';
import {
  planCommit,
  type CommitInput,
  type CommitPlan,
} from '@ledger/recording/commit';
import {EMPTY_CONTENT, type Entry} from '@ledger/documents/entries';
import {HEAD_FAULT, type Checkpoint} from '@ledger/integrity/faults';
import type {Fund} from '@ledger/documents/funds';
import {deriveUuid} from '@ledger/ids';
import type {SettingsChange} from '@ledger/documents/payloads';
import type {FundPeople, Membership, Profile} from '@ledger/documents/people';
import type {FundCopy} from '@ledger/integrity/replica';
import {listOrganizerIds} from '@ledger/recording/roles';
import {verifyFund} from '@ledger/integrity/verify';
import {RequestError} from '@utils/RequestError';
import {createEmitter} from '../../../dev/createEmitter';
import {listAlarmCheckpoints} from '../../../functions/src/integrity/checkpoints';
import {
  isHeadSealed,
  sealCommit,
  sealHead,
} from '../../../functions/src/integrity/seal';
import {START_TIME} from '../../ledger/buildChain';

const SEAL_KEYS = ['simulation'] as const;

export interface FundDocuments extends FundPeople {
  fund: Fund;
  entries: readonly Entry[];
  /** Hides `fund`, as if its document had been deleted. */
  isFundDeleted: boolean;
}

export type CommitPlanner = (input: CommitInput) => CommitPlan;
type MembershipChange = 'promote' | 'stepDown' | 'remove' | 'leave';

function createMembership(fund: Fund, userId: string): Membership {
  return {
    fundId: fund.id,
    userId,
    displayName: userId,
    role: 'member',
    status: 'active',
    joinedAt: START_TIME + fund.headSeq,
  };
}

/** The database and the callables, on the real commit, seal and verification logic. */
export class MemoryServer {
  readonly changes = createEmitter<void>();
  readonly draftResults = createEmitter<DraftResult>();

  private readonly funds = new Map<string, FundDocuments>();
  private readonly deletedUserIds = new Set<string>();

  constructor(private readonly commitPlanner: CommitPlanner = planCommit) {}

  addFund({fund, entries}: FundCopy, memberIds: readonly string[]) {
    this.funds.set(fund.id, {
      fund: {...fund, headSeal: sealHead(SEAL_KEYS, fund)},
      entries,
      memberships: [
        {...createMembership(fund, fund.createdBy), role: 'organizer'},
        ...memberIds.map(userId => createMembership(fund, userId)),
      ],
      guests: [],
      isFundDeleted: false,
    });
    this.changes.emit();
    return fund.id;
  }

  listFundIds() {
    return [...this.funds.keys()];
  }

  getDocuments(fundId: string) {
    const documents = this.funds.get(fundId);
    if (!documents) {
      throw new Error(`Unknown fundId ${fundId}`);
    }
    return documents;
  }

  updateDocuments(fundId: string, changes: Partial<FundDocuments>) {
    this.funds.set(fundId, {...this.getDocuments(fundId), ...changes});
    this.changes.emit();
  }

  getMembership(fundId: string, userId: string | null) {
    const {memberships} = this.getDocuments(fundId);
    return memberships.find(membership => membership.userId === userId) ?? null;
  }

  isActiveMember(fundId: string, userId: string | null) {
    return this.getMembership(fundId, userId)?.status === 'active';
  }

  getProfile(userId: string): Profile | null {
    return this.deletedUserIds.has(userId)
      ? null
      : {displayName: userId, email: `${userId}@example.test`};
  }

  deleteProfile(userId: string) {
    this.deletedUserIds.add(userId);
    this.changes.emit();
  }

  commitEntry({fundId, actorId, drafts}: CallableRequest<'commitEntry'>) {
    const documents = this.requireFund(fundId);
    const {results, fund, newEntries, changedGuests} = this.commitPlanner({
      ...documents,
      actorId,
      drafts,
      serverTime: START_TIME,
    });
    if (newEntries.length > 0) {
      const guestsById = new Map(
        [...documents.guests, ...changedGuests].map(guest => [guest.id, guest]),
      );
      this.writeEntries(fund, newEntries, {guests: [...guestsById.values()]});
    }
    results.forEach(this.draftResults.emit);
    return {results};
  }

  checkFund({fundId, checkpoints, hasFault}: CallableRequest<'checkFund'>) {
    const {fund} = this.requireFund(fundId);
    const needsAudit =
      hasFault ||
      fund.alarm !== null ||
      !isHeadSealed(SEAL_KEYS, fund) ||
      this.listAlarmCheckpoints(fundId, checkpoints).length > 0;
    return {alarm: needsAudit ? this.auditFund(fundId, checkpoints) : null};
  }

  /** Raises, updates or clears the alarm, as `checkFund` and the triggers do. */
  auditFund(fundId: string, reportedCheckpoints: readonly Checkpoint[] = []) {
    const {fund, entries, memberships} = this.getDocuments(fundId);
    const checkpoints = this.listAlarmCheckpoints(fundId, reportedCheckpoints);
    const organizerIds = listOrganizerIds(memberships);
    const fault =
      verifyFund({fund, entries, checkpoints, organizerIds}) ??
      (isHeadSealed(SEAL_KEYS, fund) ? null : HEAD_FAULT);
    const alarm = fault && {...fault, raisedAt: START_TIME, checkpoints};
    this.updateDocuments(fundId, {fund: {...fund, alarm}});
    return alarm;
  }

  joinFund(fundId: string, userId: string) {
    const {fund, memberships} = this.getDocuments(fundId);
    const others = memberships.filter(other => other.userId !== userId);
    this.updateDocuments(fundId, {
      memberships: [...others, createMembership(fund, userId)],
    });
  }

  changeMembership(fundId: string, personId: string, kind: MembershipChange) {
    const role = kind === 'promote' ? 'organizer' : 'member';
    const status = kind === 'remove' || kind === 'leave' ? 'removed' : 'active';
    const memberships = this.getDocuments(fundId).memberships.map(
      (membership): Membership =>
        membership.userId === personId
          ? {...membership, role, status}
          : membership,
    );
    this.writeSettingsEntry(fundId, {kind, personId}, {memberships});
  }

  archiveFund(fundId: string) {
    this.writeSettingsEntry(fundId, {kind: 'archive'}, {});
  }

  private requireFund(fundId: string) {
    const documents = this.getDocuments(fundId);
    if (documents.isFundDeleted) {
      throw new RequestError('not-found');
    }
    return documents;
  }

  private listAlarmCheckpoints(
    fundId: string,
    reported: readonly Checkpoint[],
  ) {
    return listAlarmCheckpoints(SEAL_KEYS, this.getDocuments(fundId), reported);
  }

  private writeSettingsEntry(
    fundId: string,
    payload: SettingsChange,
    people: Partial<FundPeople>,
  ) {
    const {fund: previous, memberships} = this.getDocuments(fundId);
    const [organizerId = ''] = listOrganizerIds(memberships);
    const {fund, entry} = appendEntry(
      previous,
      {
        ...EMPTY_CONTENT,
        clientId: deriveUuid(previous.headHash),
        type: 'settings',
        actorId: payload.kind === 'leave' ? payload.personId : organizerId,
        payload,
        createdAt: START_TIME,
      },
      START_TIME,
    );
    this.writeEntries(fund, [entry], people);
  }

  private writeEntries(
    fund: Fund,
    newEntries: readonly Entry[],
    people: Partial<FundPeople>,
  ) {
    const previous = this.getDocuments(fund.id);
    this.updateDocuments(fund.id, {
      ...people,
      entries: [...previous.entries, ...newEntries],
      fund: sealCommit(SEAL_KEYS, previous.fund, fund, START_TIME),
    });
  }
}
