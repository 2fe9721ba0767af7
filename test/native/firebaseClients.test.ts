import {startNativeRuntime} from './support/startNativeRuntime';

let clients;
let storageModule;

beforeAll(() => {
  storageModule = startNativeRuntime('android').RNAsyncStorage;
  // Jest provides Node's URL, which validates input that React Native's accepts.
  global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
  const {createFirebaseClients} = require('@db/firebase/createFirebaseClients');
  clients = createFirebaseClients({
    firebase: {projectId: 'demo-tallypot', apiKey: 'example-api-key'},
  });
});

test('Auth restores the session from AsyncStorage', async () => {
  await clients.auth.authStateReady();

  expect(storageModule.getValues).toHaveBeenCalledWith('auth', [
    'firebase:authUser:example-api-key:[DEFAULT]',
  ]);
});

test("a callable is addressed to the project's functions host", async () => {
  const {httpsCallable} = require('firebase/functions');
  jest.mocked(fetch).mockResolvedValue(new Response('{"result":null}'));

  await httpsCallable(clients.functions, 'commitEntry')({});

  expect(fetch).toHaveBeenCalledWith(
    'https://us-central1-demo-tallypot.cloudfunctions.net/commitEntry',
    expect.anything(),
  );
});
