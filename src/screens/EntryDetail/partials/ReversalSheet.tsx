import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {Banner} from '@components/molecules/Banner';
import {FormScrollView} from '@components/molecules/FormScrollView';
import {FormTextField} from '@components/molecules/FormTextField';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {SPACING} from '@constants/theme';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import type {Entry} from '@ledger/documents/entries';
import {MAX_LENGTH} from '@ledger/limits';
import type {ReversalState} from '../useEntryDetail';
import {useReversalForm} from '../useReversalForm';

interface ReversalSheetProps {
  entry: Entry;
  reversalState: ReversalState;
  visible: boolean;
  onClose: () => void;
}

/** Stays open, and says why, if the entry can no longer be reversed. */
export function ReversalSheet({
  entry: {seq, amountMinor},
  reversalState,
  ...sheetProps
}: ReversalSheetProps): ReactElement {
  const {t, formatters, currency} = useEntryTextContext();
  const {control, canSave, isSaving, errorMessage, submitForm} =
    useReversalForm(seq, reversalState, sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} title={t('entryDetail.reverseTitle', {seq})}>
      <FormScrollView contentContainerStyle={styles.content}>
        <Text color="muted">
          {t('entryDetail.reverseMessage', {
            amount: formatters.formatMoney(amountMinor, currency),
          })}
        </Text>
        <FormTextField
          control={control}
          name="memo"
          label={t('entryDetail.reason')}
          hint={t('entryDetail.reasonHint')}
          characterLimit={MAX_LENGTH.memo}
        />
        {sheetProps.visible && errorMessage ? (
          <Banner variant="error" message={errorMessage} />
        ) : null}
        <Button
          label={t('entryDetail.reverseConfirm')}
          disabled={!canSave}
          busy={isSaving}
          onPress={submitForm}
        />
      </FormScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: 0},
});
