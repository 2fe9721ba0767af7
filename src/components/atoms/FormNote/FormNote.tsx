import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../Text';

/** Says what submitting does. As a form's last child, it sits above the footer and scrolls with the fields. */
export function FormNote({text}: {text: string}): ReactElement {
  return (
    <Text variant="caption" color="muted" align="center" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: {marginTop: 'auto'},
});
