import type {Ports} from '../ports';

/** Passed to the browser entry as JSON in VITE_BROWSER_SETTINGS. */
export interface BrowserSettings {
  ports: Ports;
  /** Changes when the emulators' data is reset. Scopes the browser's storage. */
  dataSetId: string;
}
