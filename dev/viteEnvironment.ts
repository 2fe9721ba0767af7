import type {Ports} from './ports';

export interface BrowserSettings {
  ports: Ports;
  /** Changes when the emulators' data is reset. Scopes the browser's storage. */
  dataSetId: string;
}

/** Vite exposes these variables to dev/browser as `import.meta.env`. */
export function getViteEnvironment(
  settings: BrowserSettings,
): Record<string, string> {
  return {VITE_BROWSER_SETTINGS: JSON.stringify(settings)};
}
