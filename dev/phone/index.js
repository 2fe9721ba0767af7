// The entry of debug builds: real device services against the Firebase emulators.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {createFirebaseBackend} from '@db/firebase/createFirebaseBackend';
import {createFirebaseClients} from '@db/firebase/createFirebaseClients';
import {createDeviceServices} from '@services/createDeviceServices';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../connectEmulators';
import {DEVELOPMENT_PORTS, LOOPBACK_HOST} from '../ports';

const clients = createFirebaseClients({firebase: EMULATOR_FIREBASE_OPTIONS});
connectEmulators(clients, LOOPBACK_HOST, DEVELOPMENT_PORTS);

const services = {
  ...createDeviceServices({sentryDsn: undefined}),
  ...createFirebaseBackend(clients),
  crashReporter: {captureError: console.warn},
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
