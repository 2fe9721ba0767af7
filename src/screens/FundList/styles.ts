import {StyleSheet} from 'react-native';
import {SPACING} from '@constants/theme';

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
  fullWidth: {flexBasis: '100%'},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  targetAndPercent: {flexGrow: 1, maxWidth: '100%'},
  target: {flexShrink: 1},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
