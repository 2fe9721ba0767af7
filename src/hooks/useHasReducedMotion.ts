import {useContext} from 'react';
import {ReducedMotionContext} from '@context/ReducedMotionContext';

/** When true, nothing may slide, scale or scroll by itself. A cross-fade is allowed. */
export function useHasReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
