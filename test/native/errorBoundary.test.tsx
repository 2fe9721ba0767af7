import {Text} from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {ErrorBoundary} from '@components/templates/ErrorBoundary';
import {UiProvider} from '@components/templates/UiProvider';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const RENDER_ERROR = new Error('Render failed');

function renderFailingScreen() {
  const onError = jest.fn();
  const Screen = jest.fn().mockImplementation(() => {
    throw RENDER_ERROR;
  });
  render(
    <UiProvider language="en" deviceLocale="en-US">
      <ErrorBoundary onError={onError}>
        <Screen />
      </ErrorBoundary>
    </UiProvider>,
  );
  return {onError, Screen};
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows the fallback', () => {
  renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a render error is reported once', () => {
  const {onError} = renderFailingScreen();

  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('the fallback button mounts the children again', () => {
  const {Screen} = renderFailingScreen();
  Screen.mockImplementation(() => <Text>Fund list</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Back to your funds'}));

  expect(screen.getByText('Fund list')).toBeOnTheScreen();
});
