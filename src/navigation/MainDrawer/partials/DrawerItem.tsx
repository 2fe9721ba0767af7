import type {ReactElement} from 'react';
import {useDrawerStatus} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useStyles} from '@hooks/useStyles';
import type {IconName} from '@icons/icons';
import {themedStyles} from '../styles';

interface DrawerItemProps {
  icon: IconName;
  label: string;
  selected?: boolean;
  onPress: () => void;
}

export function DrawerItem({
  icon,
  label,
  selected = false,
  onPress,
}: DrawerItemProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  // A closed drawer stays mounted off screen, where it must not take keyboard focus.
  const isClosed = useDrawerStatus() === 'closed';
  return (
    <Touchable
      disabled={isClosed}
      onPress={onPress}
      style={[styles.item, selected && styles.selectedItem]}>
      <Icon name={icon} color={selected ? 'lime' : 'leaf'} />
      <Text
        variant="button"
        color={selected ? 'lime' : 'white'}
        style={styles.itemLabel}>
        {label}
      </Text>
      {selected && (
        <Icon
          name="check"
          size={14}
          color="lime"
          label={t('navigation.drawer.current')}
        />
      )}
    </Touchable>
  );
}
