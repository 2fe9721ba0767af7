import {Linking} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, screen} from '@testing-library/react-native';
import {Profile} from '@screens/Profile';
import {createPrivacyPolicy} from '@services/privacyPolicy/createPrivacyPolicy';
import {setNavigationIntent} from '@store/app/appSlice';
import {pressButton} from './support/pressButton';
import {renderApp} from './support/renderApp';

const Stack = createNativeStackNavigator();

beforeAll(() => jest.useFakeTimers());

describe('the invite hint', () => {
  const INVITE_HINT = 'Sign in to see the fund you were invited to.';

  test('appears when an invite link is waiting', async () => {
    const store = await renderApp();

    act(() =>
      store.dispatch(setNavigationIntent({kind: 'join', code: '042913'})),
    );

    expect(screen.getByText(INVITE_HINT)).toBeOnTheScreen();
  });

  test('does not appear for a waiting notification press', async () => {
    const store = await renderApp();

    act(() =>
      store.dispatch(setNavigationIntent({kind: 'openFund', fundId: 'roof'})),
    );

    expect(screen.queryByText(INVITE_HINT)).toBeNull();
  });
});

describe('the privacy policy', () => {
  const POLICY_URL = 'https://example.test/privacy';
  const privacyPolicy = createPrivacyPolicy(POLICY_URL);
  const openUrl = jest.mocked(Linking.openURL);

  beforeEach(() => openUrl.mockReset().mockResolvedValue(undefined));

  test('opens from Sign-in', async () => {
    await renderApp({privacyPolicy});

    await pressButton('Privacy policy');

    expect(openUrl.mock.calls).toEqual([[POLICY_URL]]);
  });

  test('opens from Profile', async () => {
    await renderApp({
      privacyPolicy,
      isSignedIn: true,
      navigator: (
        <NavigationContainer>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Profile" component={Profile} />
          </Stack.Navigator>
        </NavigationContainer>
      ),
    });

    await pressButton('Privacy policy');

    expect(openUrl.mock.calls).toEqual([[POLICY_URL]]);
  });

  test('has its address shown if no browser opens it', async () => {
    openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await renderApp({privacyPolicy});

    await pressButton('Privacy policy');

    expect(screen.getByText(POLICY_URL, {exact: false})).toBeOnTheScreen();
  });

  test('has no button in a build without its address', async () => {
    await renderApp();

    expect(screen.queryByText('Privacy policy')).toBeNull();
  });
});
