import {createContext} from 'react';
import type {OverlayRegistry} from '@utils/OverlayRegistry';

export const OverlayContext = createContext<OverlayRegistry | null>(null);
OverlayContext.displayName = 'OverlayContext';
