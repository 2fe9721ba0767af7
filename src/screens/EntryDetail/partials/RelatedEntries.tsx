import type {ReactElement} from 'react';
import {Card} from '@components/atoms/Card';
import {ListRow} from '@components/molecules/ListRow';
import {APPEARANCE_BY_ENTRY_TYPE} from '@constants/entryAppearance';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {useOpenEntry} from '@hooks/useOpenEntry';
import {listRelatedEntries} from '@ledger/queries/relatedEntries';
import {describeEntry} from '@utils/describeEntry';
import {formatEntryField} from '@utils/entryFields';
import {joinParts} from '@utils/joinParts';
import type {EntryProps} from '../useEntryDetail';

export function RelatedEntries({
  entry,
  entries,
}: EntryProps): ReactElement | null {
  const textContext = useEntryTextContext();
  const {t} = textContext;
  const openEntry = useOpenEntry();
  const relatedEntries = listRelatedEntries(entry, entries);
  if (relatedEntries.length === 0) {
    return null;
  }
  return (
    <Card padded={false}>
      {relatedEntries.map(({relation, entry: related}, index) => (
        <ListRow
          {...APPEARANCE_BY_ENTRY_TYPE[related.type]}
          key={relation}
          chevron
          last={index === relatedEntries.length - 1}
          title={t(`entryDetail.relations.${relation}`, {seq: related.seq})}
          subtitle={joinParts([
            formatEntryField(related, 'amountMinor', textContext),
            relation === 'reversal'
              ? related.memo
              : describeEntry(related, textContext),
          ])}
          onPress={() => openEntry(related)}
        />
      ))}
    </Card>
  );
}
