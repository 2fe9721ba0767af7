import type {IncomingLinks} from '@services/links/IncomingLinks';
import {createEmitter} from '../../createEmitter';

export interface BrowserLinks extends IncomingLinks {
  /** Delivers `url` as if another app had opened it. */
  openLink(url: string): void;
}

export function createBrowserLinks(launchUrl: string | null): BrowserLinks {
  const openedLinks = createEmitter<string>();
  return {
    onOpen(listener) {
      if (launchUrl !== null) {
        // Asynchronous, like Linking.getInitialURL.
        queueMicrotask(() => listener(launchUrl));
      }
      return openedLinks.subscribe(listener);
    },
    openLink: openedLinks.emit,
  };
}
