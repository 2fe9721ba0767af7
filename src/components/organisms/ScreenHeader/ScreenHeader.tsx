import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {SPACING, TYPOGRAPHY} from '@constants/theme';
import {useHasLargeText} from '@hooks/useHasLargeText';

export interface ScreenHeaderProps {
  /** The bold first line. */
  title: string;
  /** The regular second line. */
  subtitle?: string;
  onBack?: () => void;
  onMenu?: () => void;
  /** Moves below the heading when both do not fit. */
  trailing?: ReactNode;
}

const MAX_FULL_SIZE_LENGTH = 22;

// The header does not scroll, so its already large text scales less than the body.
const MAX_FONT_SCALE = 1.3;

const TWO_LINE_HEIGHT =
  TYPOGRAPHY.heading.lineHeight + TYPOGRAPHY.subheading.lineHeight;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onMenu,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const {fontScale} = useWindowDimensions();
  const hasLongTitle = title.length > MAX_FULL_SIZE_LENGTH;
  // The button keeps its position when the heading or `trailing` wraps.
  const maxLeadingHeight =
    TWO_LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.header, (onBack ?? onMenu) && styles.withButton]}>
      <View style={[styles.leading, {maxHeight: maxLeadingHeight}]}>
        {onBack && (
          <IconButton
            icon="chevronLeft"
            size={26}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onMenu && (
          <IconButton
            icon="barsStaggered"
            size={26}
            label={t('common.openMenu')}
            onPress={onMenu}
          />
        )}
      </View>
      <View style={styles.content}>
        <View
          accessible
          role="heading"
          style={[styles.heading, hasLargeText && styles.wideHeading]}>
          <Text
            variant={hasLongTitle ? 'title' : 'heading'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant={
                hasLongTitle || subtitle.length > MAX_FULL_SIZE_LENGTH
                  ? 'body'
                  : 'subheading'
              }
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  withButton: {gap: SPACING.xs, paddingLeft: SPACING.md},
  leading: {justifyContent: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  heading: {flexGrow: 1, flexBasis: 160},
  wideHeading: {flexBasis: '70%'},
  trailing: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center'},
});
