import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Provider as StoreProvider} from 'react-redux';
import {ServicesContext} from '@context/ServicesContext';
import {DEFAULT_USER_PREFERENCES} from '@db/local/preferences';
import {createAppStore} from '@store/createAppStore';
import {restoreSession, setUser} from '@store/session/sessionSlice';
import {createMemoryServices} from '../../support/memoryServices';
import {renderWithUi} from './renderWithUi';

const Stack = createNativeStackNavigator();

/** Returns the store, which has a signed-in user and no backend. */
export async function renderWithStore(element, extraServices = {}) {
  const services = {...createMemoryServices(), ...extraServices};
  const store = createAppStore(services);
  store.dispatch(setUser('ana'));
  store.dispatch(
    restoreSession({
      profile: {displayName: 'Ana', email: 'ana@example.test'},
      preferences: DEFAULT_USER_PREFERENCES,
    }),
  );
  await renderWithUi(
    <ServicesContext value={services}>
      <StoreProvider store={store}>{element}</StoreProvider>
    </ServicesContext>,
  );
  return store;
}

/** Renders a stack that starts on the first of `componentsByRouteName`. */
export function renderScreens(componentsByRouteName, extraServices = {}) {
  return renderWithStore(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(componentsByRouteName).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    extraServices,
  );
}
