import 'react-native-gesture-handler/jestSetup';
import {AccessibilityInfo, Animated, Text} from 'react-native';
import {DrawerProgressContext} from '@react-navigation/drawer';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {getAnimatedStyle, makeMutable} from 'react-native-reanimated';
import {DrawerPanel} from '@navigation/MainDrawer/partials/DrawerPanel';
import {DRAWER_WIDTH} from '@navigation/MainDrawer/styles';
import {renderWithUi} from './support/renderWithUi';
import {ToastButton} from './support/ToastButton';

function setReducedMotionAtLaunch(isEnabled) {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValue(isEnabled);
}

function emitReducedMotionChange(isEnabled) {
  const [, listener] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.findLast(([eventName]) => eventName === 'reduceMotionChanged');
  act(() => listener(isEnabled));
}

function measureToastAnimationMs() {
  const timing = jest.spyOn(Animated, 'timing');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  const [, {duration}] = timing.mock.lastCall;
  return duration;
}

async function getPanelStyleAt(progress) {
  await renderWithUi(
    <DrawerProgressContext value={makeMutable(progress)}>
      <DrawerPanel isOpen>
        <Text>All funds</Text>
      </DrawerPanel>
    </DrawerProgressContext>,
  );
  act(() => jest.runOnlyPendingTimers());
  const views = screen.UNSAFE_getByType(DrawerPanel).findAllByType('View');
  return getAnimatedStyle(views.at(-1));
}

beforeAll(() => jest.useFakeTimers());

test.each([
  [false, 200],
  [true, 0],
])(
  'with reduced motion %s a toast animates for %i ms',
  async (isEnabled, expectedMs) => {
    setReducedMotionAtLaunch(isEnabled);

    await renderWithUi(<ToastButton />);

    expect(measureToastAnimationMs()).toBe(expectedMs);
  },
);

test('a change of the setting applies without a restart', async () => {
  setReducedMotionAtLaunch(false);
  await renderWithUi(<ToastButton />);

  emitReducedMotionChange(true);

  expect(measureToastAnimationMs()).toBe(0);
});

test('by default the drawer panel moves with its container', async () => {
  setReducedMotionAtLaunch(false);

  expect(await getPanelStyleAt(0.25)).toMatchObject({
    opacity: 1,
    transform: [{translateX: 0}],
  });
});

test('with reduced motion the drawer panel fades at its open position', async () => {
  setReducedMotionAtLaunch(true);

  expect(await getPanelStyleAt(0.25)).toMatchObject({
    opacity: 0.25,
    transform: [{translateX: 0.75 * DRAWER_WIDTH}],
  });
});

test('with reduced motion the closed drawer panel is off screen with its container', async () => {
  setReducedMotionAtLaunch(true);

  expect(await getPanelStyleAt(0)).toMatchObject({
    transform: [{translateX: 0}],
  });
});
