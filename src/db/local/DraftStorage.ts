import * as v from 'valibot';
import {DRAFT_REFUSALS} from '@ledger/api';
import {draftSchema} from '@ledger/drafts';
import {timestampSchema} from '@ledger/fields';
import type {ScopedStorage} from './ScopedStorage';

const LAST_CREATED_AT_KEY = 'lastCreatedAt';

const storedDraftSchema = v.object({
  fundId: v.string(),
  // The name and currency let a draft be shown after the user loses access to the fund.
  fundName: v.string(),
  currency: v.string(),
  draft: draftSchema,
  refusal: v.nullable(v.picklist(DRAFT_REFUSALS)),
});

export type StoredDraft = v.InferOutput<typeof storedDraftSchema>;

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

  write(drafts: readonly StoredDraft[], lastCreatedAt: number): Promise<void> {
    const values: Record<string, unknown> = {
      [LAST_CREATED_AT_KEY]: lastCreatedAt,
    };
    for (const {fundId, fundName, currency, draft, refusal} of drafts) {
      values[draft.clientId] = {fundId, fundName, currency, draft, refusal};
    }
    return this.storage.write(values);
  }

  remove(clientIds: readonly string[]): Promise<void> {
    return this.storage.remove(clientIds);
  }
}
