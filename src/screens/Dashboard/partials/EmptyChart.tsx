import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import type {IconName} from '@icons/icons';
import {styles} from '../styles';

interface EmptyChartProps {
  icon: IconName;
  message: string;
}

export function EmptyChart({icon, message}: EmptyChartProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="muted" />
      <Text color="muted" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}
