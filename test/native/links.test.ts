import {Linking} from 'react-native';
import {createIncomingLinks} from '@services/links/createIncomingLinks';
import {flushPromises} from './support/startNativeRuntime';

const INVITE_URL = 'tallypot://join/042913';

async function launchWithUrl(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const links = createIncomingLinks();
  await flushPromises();
  return links;
}

function openUrl(url) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  handleUrl({url});
}

test('a listener that subscribes after launch receives the launch URL', async () => {
  const links = await launchWithUrl(INVITE_URL);
  const listener = jest.fn();

  links.onOpen(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('the launch URL is not replayed to a second subscription', async () => {
  const links = await launchWithUrl(INVITE_URL);
  const unsubscribe = links.onOpen(jest.fn());
  unsubscribe();
  const listener = jest.fn();

  links.onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('a URL opened while the app runs is reported', async () => {
  const links = await launchWithUrl(null);
  const listener = jest.fn();
  links.onOpen(listener);

  openUrl(INVITE_URL);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('an unsubscribed listener receives no URL', async () => {
  const links = await launchWithUrl(null);
  const listener = jest.fn();
  const unsubscribe = links.onOpen(listener);

  unsubscribe();
  openUrl(INVITE_URL);

  expect(listener).not.toHaveBeenCalled();
});
