import {StyleSheet} from 'react-native';
import {SPACING} from '@constants/theme';

export const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  donutRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
    padding: SPACING.xs,
  },
  // Moves below the donut when its widest line does not fit beside it.
  legend: {flexGrow: 1, maxWidth: '100%', gap: SPACING.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  tile: {flexGrow: 1, flexBasis: '40%', padding: SPACING.md, gap: 0},
  fullWidth: {flexBasis: '100%'},
  tileHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 34,
    marginBottom: SPACING.xs,
  },
  description: {flex: 1, paddingVertical: SPACING.xs},
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
