import {AppState} from 'react-native';
import {createAppStateLifecycle} from '@services/lifecycle/createAppStateLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('a change to %s calls the listener %i times', (state, expectedCount) => {
  const listener = jest.fn();
  createAppStateLifecycle().onForeground(listener);
  const [, handleChange] = addEventListener.mock.lastCall;

  handleChange(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = createAppStateLifecycle().onForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
