import {useState, type ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {useFund} from '@hooks/useFund';
import type {Entry} from '@ledger/entries';
import {ReversalSheet} from './ReversalSheet';

/** Unmounts, and so closes its sheet, as soon as a reversal of `entry` is queued. */
export function EntryActions({entry}: {entry: Entry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund} = useFund();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openCorrection(): void {
    navigation.navigate('AddEntry', {fundId: fund.id, correctsSeq: entry.seq});
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon="rotateLeft"
          label={t('entryDetail.reverse')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          icon="pen"
          label={t('entryDetail.correct')}
          onPress={openCorrection}
        />
      </ButtonRow>
      <ReversalSheet
        entry={entry}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
