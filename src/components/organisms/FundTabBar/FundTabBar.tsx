import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import type {IconName} from '@icons/icons';
import {themedStyles} from './styles';

interface FundTabBarProps<Key extends string> {
  tabs: readonly {key: Key; label: string; icon: IconName}[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  /** Omit to hide the raised add button. */
  onAdd?: () => void;
}

// Four labels share one row, so they cannot scale as far as body text.
const MAX_FONT_SCALE = 1.15;

export function FundTabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  onAdd,
}: FundTabBarProps<Key>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const middleIndex = Math.ceil(tabs.length / 2);
  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom, SPACING.md)},
        ]}>
        {tabs.map(({key, label, icon}, index) => {
          const isActive = key === activeKey;
          const color = isActive ? 'lime' : 'leaf';
          return (
            <Fragment key={key}>
              {onAdd && index === middleIndex && (
                <View style={styles.addButtonGap} />
              )}
              <Touchable
                role="tab"
                aria-selected={isActive}
                onPress={() => onSelect(key)}
                style={[styles.tab, isActive && styles.activeTab]}>
                <Icon name={icon} size={21} color={color} />
                <Text
                  variant={isActive ? 'captionStrong' : 'caption'}
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  style={styles.label}>
                  {label}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      {onAdd && (
        <View style={styles.addButtonRing}>
          <Touchable
            aria-label={t('common.addEntry')}
            onPress={onAdd}
            style={styles.addButton}>
            <Icon name="plus" size={26} color="navy" />
          </Touchable>
        </View>
      )}
    </View>
  );
}
