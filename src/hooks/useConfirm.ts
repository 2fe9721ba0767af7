import {ConfirmContext, type Confirm} from '@context/ConfirmContext';
import {useRequiredContext} from './useRequiredContext';

/** The returned function opens a dialog and resolves to false if it is dismissed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}
