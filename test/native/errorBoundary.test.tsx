import {Text} from 'react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {ErrorBoundary} from '@components/templates/ErrorBoundary';
import {renderWithUi} from './support/renderWithUi';

const RENDER_ERROR = new Error('Render failed');

async function renderFailingScreen() {
  const onError = jest.fn();
  const Screen = jest.fn().mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await renderWithUi(
    <ErrorBoundary onError={onError}>
      <Screen />
    </ErrorBoundary>,
  );
  return {onError, Screen};
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows the fallback', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a render error is reported once', async () => {
  const {onError} = await renderFailingScreen();

  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('the fallback button mounts the children again', async () => {
  const {Screen} = await renderFailingScreen();
  Screen.mockImplementation(() => <Text>Fund list</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Back to your funds'}));

  expect(screen.getByText('Fund list')).toBeOnTheScreen();
});
