import 'react-native-gesture-handler/jestSetup';
import {AccessibilityInfo} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DrawerPanel} from '@navigation/MainDrawer/partials/DrawerPanel';
import {RootStack} from '@navigation/RootStack';
import {setNavigationIntent} from '@store/app/appSlice';
import {pressButton} from './support/pressButton';
import {renderWithStore} from './support/renderWithStore';

function isDrawerOpen() {
  return screen.UNSAFE_getByType(DrawerPanel).props.isOpen;
}

async function renderOpenDrawer() {
  const store = await renderWithStore(<RootStack />);
  await pressButton('Open menu');
  expect(isDrawerOpen()).toBe(true);
  return store;
}

beforeAll(() => jest.useFakeTimers());

test.each([
  [false, 'default'],
  [true, 'none'],
])(
  'with reduced motion %s the stack animation is %s',
  async (isEnabled, expected) => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(isEnabled);

    await renderWithStore(<RootStack />);

    expect(screen.UNSAFE_getAllByType('RNSScreen')[0]).toHaveProp(
      'stackAnimation',
      expected,
    );
  },
);

test('a notification press cancels an open question', async () => {
  const store = await renderOpenDrawer();
  // The drawer exposes its content with an animated prop, which Jest does not update.
  fireEvent.press(screen.getByText('Sign out', {includeHiddenElements: true}));
  const question = screen.getByText('Sign out?');

  await act(async () =>
    store.dispatch(setNavigationIntent({kind: 'openFund', fundId: 'roof'})),
  );

  expect(question).not.toBeOnTheScreen();
});

test('a link closes the drawer', async () => {
  const store = await renderOpenDrawer();

  await act(async () =>
    store.dispatch(setNavigationIntent({kind: 'join', code: '042913'})),
  );

  expect(isDrawerOpen()).toBe(false);
});
