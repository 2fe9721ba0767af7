import * as v from 'valibot';
import {DRAFT_REFUSALS} from '@ledger/api';
import {draftSchema} from '@ledger/recording/drafts';
import {timestampSchema} from '@ledger/fields';
import {splitIntoChunks} from '@utils/splitIntoChunks';
import {MAX_KEYS_PER_CALL, type ScopedStorage} from './ScopedStorage';

const LAST_CREATED_AT_KEY = 'lastCreatedAt';
const DRAFTS_PER_WRITE = MAX_KEYS_PER_CALL - 1;

const storedDraftSchema = v.object({
  fundId: v.string(),
  // The name and currency let a draft be shown after the user loses access to the fund.
  fundName: v.string(),
  currency: v.string(),
  draft: draftSchema,
  refusal: v.nullable(v.picklist(DRAFT_REFUSALS)),
});

export type StoredDraft = v.InferOutput<typeof storedDraftSchema>;

function toStoredValues(
  drafts: readonly StoredDraft[],
): Record<string, StoredDraft> {
  return Object.fromEntries(
    drafts.map(({fundId, fundName, currency, draft, refusal}) => [
      draft.clientId,
      {fundId, fundName, currency, draft, refusal},
    ]),
  );
}

/** One key per draft, so that no write can overwrite another draft. */
export class DraftStorage {
  constructor(private readonly storage: ScopedStorage) {}

  /** Returns the drafts in `createdAt` order. */
  async read(): Promise<{drafts: StoredDraft[]; lastCreatedAt: number}> {
    const keys = await this.storage.listKeys();
    const [lastCreatedAt, ...values] = await this.storage.readMany([
      LAST_CREATED_AT_KEY,
      ...keys,
    ]);
    const drafts = values
      .flatMap(value => {
        const result = v.safeParse(storedDraftSchema, value);
        return result.success ? [result.output] : [];
      })
      .sort((first, second) => first.draft.createdAt - second.draft.createdAt);
    return {
      drafts,
      lastCreatedAt: v.is(timestampSchema, lastCreatedAt)
        ? lastCreatedAt
        : (drafts.at(-1)?.draft.createdAt ?? 0),
    };
  }

  /** Atomic for up to `DRAFTS_PER_WRITE` drafts. */
  async write(
    drafts: readonly StoredDraft[],
    lastCreatedAt: number,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(drafts, DRAFTS_PER_WRITE)) {
      await this.storage.write({
        ...toStoredValues(chunk),
        [LAST_CREATED_AT_KEY]: lastCreatedAt,
      });
    }
  }

  remove(clientIds: readonly string[]): Promise<void> {
    return this.storage.remove(clientIds);
  }
}
