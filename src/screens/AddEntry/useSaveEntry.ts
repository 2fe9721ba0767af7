import {useState} from 'react';
import {useFund} from '@hooks/useFund';
import {
  predictRefusal,
  type DraftContext,
  type PredictedRefusal,
} from '@ledger/recording/draftChecks';
import type {MoneyDraft} from '@ledger/recording/drafts';
import {toMoneyDraft, type ParsedEntryForm} from '@ledger/forms/entryForm';
import {selectHasClientId} from '@store/drafts/draftSelectors';
import {saveDrafts} from '@store/drafts/draftThunks';
import {selectDraftContext} from '@store/drafts/entryFormSelectors';
import {useAppStore} from '@store/hooks';
import {useConfirmDraft} from './useConfirmDraft';

interface EntrySaver {
  /** Resolves to the draft once it is on disk, or to null if nothing was saved. */
  saveEntry(
    form: ParsedEntryForm,
    clientId: string,
  ): Promise<MoneyDraft | null>;
  /** Why the last call saved nothing. */
  refusal: PredictedRefusal | null;
}

export function useSaveEntry(correctsSeq: number | null): EntrySaver {
  const store = useAppStore();
  const {fund, userId} = useFund();
  const confirmDraft = useConfirmDraft();
  const [refusal, setRefusal] = useState<PredictedRefusal | null>(null);

  const getContext = (): DraftContext =>
    selectDraftContext(store.getState(), fund, userId);

  function checkDraft(draft: MoneyDraft): boolean {
    const predictedRefusal = predictRefusal(draft, getContext());
    setRefusal(predictedRefusal);
    return predictedRefusal === null;
  }

  async function saveEntry(
    form: ParsedEntryForm,
    clientId: string,
  ): Promise<MoneyDraft | null> {
    const hasClientId = selectHasClientId(store.getState(), fund.id);
    if (hasClientId(clientId)) {
      return null;
    }
    const identity = {clientId, correctsSeq, createdAt: Date.now()};
    const draft = toMoneyDraft(form, identity, getContext());
    // The fund can change while a dialog is open, hence the second check.
    const isAccepted =
      checkDraft(draft) &&
      (await confirmDraft(draft, getContext())) &&
      checkDraft(draft);
    if (!isAccepted) {
      return null;
    }
    await store.dispatch(saveDrafts(fund, [draft]));
    return draft;
  }

  return {saveEntry, refusal};
}
