import 'react-native-gesture-handler/jestSetup';
import {Provider as StoreProvider} from 'react-redux';
import {ServicesContext} from '@context/ServicesContext';
import {RootStack} from '@navigation/RootStack';
import {createAppStore} from '@store/createAppStore';
import {setProfile, setUser} from '@store/session/sessionSlice';
import {createMemoryServices} from '../../support/memoryServices';
import {renderWithUi} from './renderWithUi';

/** Renders `navigator`, by default the app's own, over a store that has no backend. */
export async function renderApp({
  isSignedIn = false,
  navigator = <RootStack />,
  ...extraServices
} = {}) {
  const services = {...createMemoryServices(), ...extraServices};
  const store = createAppStore(services);
  store.dispatch(setUser(isSignedIn ? 'ana' : null));
  if (isSignedIn) {
    store.dispatch(setProfile({displayName: 'Ana', email: 'ana@example.test'}));
  }
  await renderWithUi(
    <ServicesContext value={services}>
      <StoreProvider store={store}>{navigator}</StoreProvider>
    </ServicesContext>,
  );
  return store;
}
