import {createContext} from 'react';
import type {Formatters} from '@utils/formatters';

export const FormattersContext = createContext<Formatters | null>(null);
FormattersContext.displayName = 'FormattersContext';
