import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Row, type RowProps} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {SPACING, type Tone} from '@constants/theme';
import {useHasLargeText} from '@hooks/useHasLargeText';
import type {IconName} from '@icons/icons';

interface ListRowProps extends RowProps {
  title: string;
  /** Truncates the title, at twice the count with large text. By default it wraps in full. */
  titleLineCount?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** An alternative to `icon`, such as an `Avatar`. */
  leading?: ReactNode;
  /** Right-aligned; moves below the title when both do not fit. */
  trailing?: ReactNode;
  /** A full-width line below the title and `trailing`. */
  footnote?: string;
  chevron?: boolean;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  footnote,
  chevron = false,
  ...rowProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const lineCountFactor = hasLargeText ? 2 : 1;
  return (
    <Row {...rowProps}>
      {icon ? (
        <IconTile icon={icon} tone={rowProps.disabled ? 'muted' : tone} />
      ) : (
        leading
      )}
      <View style={styles.content}>
        <View style={[styles.titles, hasLargeText && styles.wideTitles]}>
          <Text
            variant="bodyStrong"
            color={rowProps.disabled ? 'muted' : 'text'}
            numberOfLines={titleLineCount && titleLineCount * lineCountFactor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {footnote ? (
          <Text variant="caption" color="muted" style={styles.footnote}>
            {footnote}
          </Text>
        ) : null}
      </View>
      {chevron && <Icon name="chevronRight" size={14} color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: {flexGrow: 1, flexBasis: '48%'},
  // Leaves room beside the title for an icon but not for an amount.
  wideTitles: {flexBasis: '70%'},
  footnote: {width: '100%', paddingTop: SPACING.xs},
  trailing: {maxWidth: '100%', alignItems: 'flex-end'},
});
