import {useCallback, useRef} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirmDiscard} from './useConfirmDiscard';

/**
 * Asks before the screen closes with unsaved input. Call the returned function
 * after a save, to leave without the dialog.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
