import {startNativeRuntime} from './support/startNativeRuntime';

function createSubject() {
  const {RNAsyncStorage} = startNativeRuntime('android');
  const {
    createDeviceStorage,
  } = require('@services/storage/createDeviceStorage');
  return {storage: createDeviceStorage(), nativeModule: RNAsyncStorage};
}

test('setMany writes all items to the named database in one native call', async () => {
  const {storage, nativeModule} = createSubject();

  await storage.setMany({queue: '[]', checkpoint: '3'});

  expect(nativeModule.setValues.mock.calls).toEqual([
    [
      'tallypot',
      [
        {key: 'queue', value: '[]'},
        {key: 'checkpoint', value: '3'},
      ],
    ],
  ]);
});

test('getMany returns the values by key', async () => {
  const {storage} = createSubject();
  await storage.setMany({queue: '[]'});

  expect(await storage.getMany(['queue', 'checkpoint'])).toEqual({
    queue: '[]',
    checkpoint: null,
  });
});

test('removeMany removes only the given keys', async () => {
  const {storage} = createSubject();
  await storage.setMany({queue: '[]', checkpoint: '3'});

  await storage.removeMany(['queue']);

  expect(await storage.getAllKeys()).toEqual(['checkpoint']);
});
