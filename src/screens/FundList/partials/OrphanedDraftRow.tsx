import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {DraftRow} from '@components/organisms/DraftRow';
import {useDeleteDrafts} from '@hooks/useDeleteDrafts';
import {useFormatters} from '@hooks/useFormatters';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {useAppSelector} from '@store/hooks';
import {selectProfile, selectUserId} from '@store/session/sessionSlice';

interface OrphanedDraftRowProps {
  queued: QueuedDraft;
  first: boolean;
  last: boolean;
}

export function OrphanedDraftRow({
  queued: {draft, refusal, currency},
  ...rowProps
}: OrphanedDraftRowProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const userId = useAppSelector(selectUserId) ?? '';
  const ownName = useAppSelector(selectProfile)?.displayName;
  const {deleteDrafts, errorMessage} = useDeleteDrafts();

  // The device no longer has the fund's people.
  function getPersonName(personId: string): string {
    return personId === userId && ownName ? ownName : t('fundList.otherPerson');
  }

  return (
    <>
      <DraftRow
        {...rowProps}
        draft={draft}
        refusal={refusal}
        actorId={userId}
        textContext={{t, formatters, currency, getPersonName}}
        onDelete={deleteDrafts}
      />
      <FieldMessage error={errorMessage} />
    </>
  );
}
