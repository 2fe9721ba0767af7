import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@ledger/api';
import type {Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import type {FundPeople, Membership, Profile} from '@ledger/documents/people';
import type {Observer} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';

export interface AuthGateway {
  /** Reports the restored session's user, then every change. */
  onUserChange(listener: (userId: string | null) => void): Unsubscribe;
  signInWithToken(token: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface ServerApi {
  /** Rejects with a `RequestError`. */
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

export interface EntryWindow {
  fromSeq: number;
  limit: number;
}

/** A fund's documents as the server held them at one moment. */
export interface FundView {
  /** Null when the fund document does not exist. */
  fund: Fund | null;
  /** The entries of the watched window, in seq order. */
  entries: readonly Entry[];
  people: FundPeople;
}

/** Everything here reports what the server said, never a client cache. */
export interface Database {
  watchProfile(userId: string, observer: Observer<Profile | null>): Unsubscribe;
  watchOwnMemberships(
    userId: string,
    observer: Observer<Membership[]>,
  ): Unsubscribe;
  watchFund(
    fundId: string,
    window: EntryWindow,
    observer: Observer<FundView>,
  ): Unsubscribe;
  /** Makes every listener connect again now, without its back-off. */
  reconnectListeners(): Promise<void>;
  fetchFund(fundId: string): Promise<Fund | null>;
  fetchMembership(fundId: string, userId: string): Promise<Membership | null>;
  fetchPeople(fundId: string): Promise<FundPeople>;
  /** Pages through all entries from `fromSeq`, reporting the count read so far. */
  fetchEntries(
    fundId: string,
    fromSeq: number,
    onProgress: (entryCount: number) => void,
  ): Promise<Entry[]>;
  /** Rejects with a `RequestError`. */
  updateDisplayName(userId: string, displayName: string): Promise<void>;
}

export interface Backend {
  projectId: string;
  auth: AuthGateway;
  server: ServerApi;
  database: Database;
}
