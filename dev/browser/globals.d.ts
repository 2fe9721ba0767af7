/// <reference types="vite/client" />
import type {ListenerTracker} from '../trackListeners';
import type {BrowserServices} from './services/createBrowserServices';

declare global {
  interface Window {
    /** What browser tests, and developers in the console, observe and trigger. */
    tallypotDev: BrowserServices & {
      listenerTracker: ListenerTracker;
      signInWithToken(customToken: string): Promise<void>;
    };
  }
}
