import type {ReactElement} from 'react';
import {View} from 'react-native';
import {defineStyles, RADIUS} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {Text} from '../Text';
import {getInitials} from './getInitials';

const SIZE = 42;

export function Avatar({name}: {name: string}): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={styles.circle}>
      <Text
        variant="title"
        color="accent"
        allowFontScaling={false}
        style={styles.initials}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  initials: {fontSize: SIZE * 0.36, lineHeight: SIZE / 2},
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
