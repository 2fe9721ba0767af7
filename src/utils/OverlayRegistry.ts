import type {Unsubscribe} from './unsubscribe';

interface Overlay {
  requestClose(): void;
  closeListeners: (() => void)[];
}

/** The sheets, dialogs and drawer that currently cover a screen. */
export class OverlayRegistry {
  /** Topmost first. */
  private overlays: readonly Overlay[] = [];

  /** Call the returned function once the overlay has closed. */
  register(requestClose: () => void): Unsubscribe {
    const overlay: Overlay = {requestClose, closeListeners: []};
    this.overlays = [overlay, ...this.overlays];
    return () => {
      this.overlays = this.overlays.filter(other => other !== overlay);
      overlay.closeListeners.forEach(listener => listener());
    };
  }

  /** Resolves when all have closed. One with unsaved input stays open until the user closes it. */
  async closeAll(): Promise<void> {
    await Promise.all(
      this.overlays.map(
        overlay =>
          new Promise<void>(resolve => {
            overlay.closeListeners.push(resolve);
            overlay.requestClose();
          }),
      ),
    );
  }
}
