import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {createFirebaseBackend} from '@db/firebase/createFirebaseBackend';
import {createFirebaseClients} from '@db/firebase/createFirebaseClients';
import {createDeviceServices} from '@services/createDeviceServices';
import {parseReleaseSettings} from '@services/settings/parseReleaseSettings';
import {App} from './App';
import {name as appName} from './app.json';

const settings = parseReleaseSettings(Config);

const services = {
  ...createDeviceServices(settings),
  ...createFirebaseBackend(createFirebaseClients(settings)),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
