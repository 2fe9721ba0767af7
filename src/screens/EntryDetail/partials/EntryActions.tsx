import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {useFund} from '@hooks/useFund';
import type {Entry} from '@ledger/documents/entries';

interface EntryActionsProps {
  entry: Entry;
  onReverse: () => void;
}

export function EntryActions({
  entry,
  onReverse,
}: EntryActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund} = useFund();

  function openCorrection(): void {
    navigation.navigate('AddEntry', {fundId: fund.id, correctsSeq: entry.seq});
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="rotateLeft"
        label={t('entryDetail.reverse')}
        onPress={onReverse}
      />
      <Button
        icon="pen"
        label={t('entryDetail.correct')}
        onPress={openCorrection}
      />
    </ButtonRow>
  );
}
