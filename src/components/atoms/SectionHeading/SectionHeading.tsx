import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '@constants/theme';
import {Text} from '../Text';

interface SectionHeadingProps {
  title: string;
  /** Adds vertical padding, since a virtualised list has no gap between items. */
  inList?: boolean;
}

export function SectionHeading({
  title,
  inList = false,
}: SectionHeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color="muted"
      style={[styles.heading, inList && styles.inList]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs},
  inList: {paddingTop: SPACING.md, paddingBottom: 6},
});
