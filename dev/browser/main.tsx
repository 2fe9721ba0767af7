import {signInWithCustomToken} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {createFirebaseBackend} from '@db/firebase/createFirebaseBackend';
import {App} from '../../App';
import {trackListeners} from '../trackListeners';
import type {BrowserSettings} from './BrowserSettings';
import {createBrowserClients} from './createBrowserClients';
import {createBrowserServices} from './services/createBrowserServices';

const {ports, dataSetId}: BrowserSettings = JSON.parse(
  import.meta.env.VITE_BROWSER_SETTINGS,
);
const parameters = new URLSearchParams(window.location.search);
const storageScope = `tallypot-${dataSetId}-${parameters.get('device') ?? '1'}`;

const clients = createBrowserClients(storageScope, ports);
const backend = createFirebaseBackend(clients);
const {database, ...listenerTracker} = trackListeners(backend.database);
const deviceServices = createBrowserServices(
  storageScope,
  parameters.get('link'),
);

// On a phone every focus target has `measureLayout`. react-native-web omits it
// from the checkbox inside a Switch, on which FormScrollView would call it.
Object.assign(HTMLInputElement.prototype, {measureLayout: () => undefined});

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no #root element.');
}
const root = createRoot(container);
root.render(<App services={{...deviceServices, ...backend, database}} />);

window.tallypotDev = {
  ...deviceServices,
  listenerTracker,
  async signInWithToken(customToken) {
    await signInWithCustomToken(clients.auth, customToken);
  },
};

// The next server may run with --fresh, and this page would report its funds
// as vanished. Vite reloads the page, with the new dataSetId, on reconnection.
import.meta.hot?.on('vite:ws:disconnect', () => {
  root.render(
    <p>
      The development server has stopped. This page reloads when it is back.
    </p>,
  );
});
