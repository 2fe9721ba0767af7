import {useEffect, useEffectEvent} from 'react';
import {OverlayContext} from '@context/OverlayContext';
import {useRequiredContext} from './useRequiredContext';

/** While `isOpen`, a link or a notification calls `onCloseRequest` and waits before it navigates. */
export function useOverlay(isOpen: boolean, onCloseRequest: () => void): void {
  const overlays = useRequiredContext(OverlayContext);
  const requestClose = useEffectEvent(onCloseRequest);

  useEffect(
    () => (isOpen ? overlays.register(() => requestClose()) : undefined),
    [isOpen, overlays],
  );
}
