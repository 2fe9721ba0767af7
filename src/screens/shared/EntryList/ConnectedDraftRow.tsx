import type {ComponentProps, ReactElement} from 'react';
import {DraftRow} from '@components/organisms/DraftRow';
import {useFund, useFundSelector} from '@hooks/useFund';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {selectEntries} from '@store/funds/fundSelectors';

interface ConnectedDraftRowProps extends Pick<
  ComponentProps<typeof DraftRow>,
  'textContext' | 'first' | 'last' | 'onDelete'
> {
  queued: QueuedDraft;
}

export function ConnectedDraftRow({
  queued: {draft, refusal},
  ...rowProps
}: ConnectedDraftRowProps): ReactElement {
  const {userId} = useFund();
  const entries = useFundSelector(selectEntries);
  return (
    <DraftRow
      {...rowProps}
      draft={draft}
      refusal={refusal}
      actorId={userId}
      entries={entries}
    />
  );
}
