import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {ServerLoadingState} from '@screens/shared/ServerLoadingState';
import {createI18n} from '@utils/i18n';

beforeAll(() => jest.useFakeTimers());

test.each([
  [9_999, 'Loading your funds'],
  [10_000, /Check your connection/],
])('after %i ms the message is %s', (elapsedMs, expected) => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ServerLoadingState message="Loading your funds" />
    </I18nextProvider>,
  );

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
