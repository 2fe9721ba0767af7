import {FormattersContext} from '@context/FormattersContext';
import type {Formatters} from '@utils/formatters';
import {useRequiredContext} from './useRequiredContext';

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext);
}
