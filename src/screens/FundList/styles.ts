import {StyleSheet} from 'react-native';
import {SPACING, TYPOGRAPHY} from '@constants/theme';

export const styles = StyleSheet.create({
  card: {marginBottom: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  name: {flexGrow: 1, flexBasis: 120},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  // A long amount keeps its size, since the target can wrap below it.
  collected: TYPOGRAPHY.figure,
  targetAndPercent: {flexGrow: 1, maxWidth: '100%'},
  target: {flexShrink: 1},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
