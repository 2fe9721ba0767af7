import {StyleSheet} from 'react-native';
import {SPACING} from '@constants/theme';

export const styles = StyleSheet.create({
  comparison: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  comparisonLabel: {width: '100%', paddingHorizontal: SPACING.xs},
  // Side by side while both values fit; otherwise one above the other.
  comparisonCard: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: 2,
    padding: 14,
  },
  paragraph: {paddingHorizontal: SPACING.xs},
});
