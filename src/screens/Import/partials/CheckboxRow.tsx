import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {useStyles} from '@hooks/useStyles';
import {themedStyles} from '../styles';

interface CheckboxRowProps extends ComponentProps<typeof ListRow> {
  checked: boolean;
}

export function CheckboxRow({
  checked,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      leading={
        <View style={[styles.checkbox, checked && styles.checked]}>
          {checked && <Icon name="check" size={13} color="onPrimary" />}
        </View>
      }
    />
  );
}
