import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {useDeleteDrafts} from '@hooks/useDeleteDrafts';
import type {QueuedDraft} from '@store/drafts/draftsSlice';

/** Shown only if several of `drafts` have failed; each row has its own button. */
export function DeleteFailedDraftsButton({
  drafts,
}: {
  drafts: readonly QueuedDraft[];
}): ReactElement | null {
  const {t} = useTranslation();
  const {deleteDrafts, errorMessage} = useDeleteDrafts();
  const failedIds = drafts
    .filter(({refusal}) => refusal !== null)
    .map(({draft}) => draft.clientId);
  if (failedIds.length < 2) {
    return null;
  }
  return (
    <>
      <Button
        variant="text"
        label={t('trail.drafts.deleteAll', {count: failedIds.length})}
        onPress={() => deleteDrafts(failedIds)}
      />
      <FieldMessage error={errorMessage} />
    </>
  );
}
