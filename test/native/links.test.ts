import {Linking} from 'react-native';
import {createIncomingLinks} from '@services/links/createIncomingLinks';
import {flushPromises} from './support/startNativeRuntime';

const INVITE_URL = 'tallypot://join/042913';

let links;
let listener;

function setLaunchUrl(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

function openUrl(url) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  handleUrl({url});
}

beforeEach(() => {
  setLaunchUrl(null);
  links = createIncomingLinks();
  listener = jest.fn();
});

test('the launch URL is reported', async () => {
  setLaunchUrl(INVITE_URL);

  links.onOpen(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('the launch URL of a second Android activity in one process is reported', async () => {
  const unsubscribe = links.onOpen(jest.fn());
  await flushPromises();
  unsubscribe();
  setLaunchUrl(INVITE_URL);

  links.onOpen(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a URL opened before the app subscribes is reported', () => {
  openUrl(INVITE_URL);

  links.onOpen(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('an opened URL is not replayed to a second subscription', () => {
  openUrl(INVITE_URL);
  const unsubscribe = links.onOpen(jest.fn());
  unsubscribe();

  links.onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('a URL opened while the app runs is reported', () => {
  links.onOpen(listener);

  openUrl(INVITE_URL);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('an unsubscribed listener receives no URL', () => {
  const unsubscribe = links.onOpen(listener);

  unsubscribe();
  openUrl(INVITE_URL);

  expect(listener).not.toHaveBeenCalled();
});
