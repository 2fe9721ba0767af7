import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row, type RowProps} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';

interface DetailRowProps extends RowProps {
  label: string;
  /** Text, or an element such as `Money`. A long value moves below the label. */
  value: Exclude<ReactNode, number | bigint>;
}

export function DetailRow({
  label,
  value,
  style,
  ...rowProps
}: DetailRowProps): ReactElement {
  // A screen reader reads the label together with its value.
  const groupProps: RowProps =
    typeof value === 'string' && !rowProps.onPress
      ? {accessible: true, role: 'group', 'aria-label': `${label}: ${value}`}
      : {};
  return (
    <Row {...groupProps} {...rowProps} style={[styles.row, style]}>
      <Text color="muted" style={styles.text}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text
          selectable={!rowProps.onPress}
          variant="bodyStrong"
          style={styles.text}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  text: {maxWidth: '100%'},
});
