import {ToastContext, type ShowToast} from '@context/ToastContext';
import {useRequiredContext} from './useRequiredContext';

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
