import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {useStyles} from '@hooks/useStyles';
import {themedStyles} from '../styles';

interface ChoiceRowProps extends ComponentProps<typeof ListRow> {
  role: 'checkbox' | 'radio';
  checked: boolean;
}

export function ChoiceRow({
  role,
  checked,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={checked}
      leading={
        <View
          style={[styles.indicator, styles[role], checked && styles.checked]}>
          {checked && <Icon name="check" size={13} color="onPrimary" />}
        </View>
      }
    />
  );
}
