import {Linking} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {Profile} from '@screens/Profile';
import {SignIn} from '@screens/SignIn';
import {createPrivacyPolicy} from '@services/privacyPolicy/createPrivacyPolicy';
import {setNavigationIntent} from '@store/app/appSlice';
import {pressButton} from './support/pressButton';
import {renderScreens} from './support/renderWithStore';

beforeAll(() => jest.useFakeTimers());

describe('the invite hint', () => {
  const INVITE_HINT = 'Sign in to see the fund you were invited to.';

  test('appears when an invite link is waiting', async () => {
    const store = await renderScreens({SignIn});

    act(() =>
      store.dispatch(setNavigationIntent({kind: 'join', code: '042913'})),
    );

    expect(screen.getByText(INVITE_HINT)).toBeOnTheScreen();
  });

  test('does not appear for a waiting notification press', async () => {
    const store = await renderScreens({SignIn});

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

  test.each([
    ['Sign-in', {SignIn}],
    ['Profile', {Profile}],
  ])('opens from %s', async (_, screens) => {
    await renderScreens(screens, {privacyPolicy});

    await pressButton('Privacy policy');

    expect(openUrl.mock.calls).toEqual([[POLICY_URL]]);
  });

  test('has its address shown if no browser opens it', async () => {
    openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await renderScreens({SignIn}, {privacyPolicy});

    await pressButton('Privacy policy');

    expect(screen.getByText(POLICY_URL, {exact: false})).toBeOnTheScreen();
  });

  test('has no button in a build without its address', async () => {
    await renderScreens({SignIn});

    expect(screen.queryByText('Privacy policy')).toBeNull();
  });
});
