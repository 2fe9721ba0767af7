import {
  emitNativeEvent,
  flushPromises,
  startNativeRuntime,
} from './support/startNativeRuntime';

async function subscribeWithState(isConnected) {
  const {RNCNetInfo} = startNativeRuntime('ios');
  RNCNetInfo.getCurrentState.mockResolvedValue({type: 'wifi', isConnected});
  const {
    createNetInfoConnectivity,
  } = require('@services/connectivity/createNetInfoConnectivity');
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);
  await flushPromises();
  return listener;
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'an initial isConnected of %s is reported as isOnline %s',
  async (isConnected, expected) => {
    const listener = await subscribeWithState(isConnected);

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);

test('a lost connection is reported', async () => {
  const listener = await subscribeWithState(true);

  emitNativeEvent('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('NetInfo sends no reachability request', async () => {
  await subscribeWithState(true);

  expect(fetch).not.toHaveBeenCalled();
});
