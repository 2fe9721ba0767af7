import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  FieldMessage,
  type FieldMessageProps,
} from '@components/atoms/FieldMessage';
import {useStyles} from '@hooks/useStyles';
import {fieldStyles} from './styles';

interface FieldFrameProps extends FieldMessageProps {
  focused?: boolean;
  children: ReactNode;
}

/** The outline of a form field, with its error or hint below. */
export function FieldFrame({
  focused = false,
  error,
  hint,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles(fieldStyles);
  return (
    <View>
      <View
        style={[
          styles.outline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
