import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {
  ConfirmContext,
  type Confirm,
  type ConfirmOptions,
} from '@context/ConfirmContext';

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A new request cancels an open one, so a double tap confirms only once.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <View
        aria-hidden={options !== null}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {options && (
        <ConfirmDialog
          {...options}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
