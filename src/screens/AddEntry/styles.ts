import {StyleSheet} from 'react-native';
import {SPACING} from '@constants/theme';

export const styles = StyleSheet.create({
  amountCard: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  amountInput: {
    alignSelf: 'stretch',
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  pickerHeader: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  detailsButton: {alignSelf: 'flex-start'},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  // One row of fixed proportions leaves the most room above the keyboard.
  saveButtons: {flexDirection: 'row', gap: SPACING.sm},
  stackedSaveButtons: {gap: SPACING.sm},
  continueButton: {flex: 2, paddingVertical: SPACING.xs},
  recordButton: {
    flex: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
