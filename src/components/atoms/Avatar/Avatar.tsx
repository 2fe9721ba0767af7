import type {ReactElement} from 'react';
import {View} from 'react-native';
import {defineStyles, RADIUS} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {Text} from '../Text';
import {getInitials} from './getInitials';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({name, size = 42}: AvatarProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      <Text
        variant="title"
        color="accent"
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size / 2}}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
