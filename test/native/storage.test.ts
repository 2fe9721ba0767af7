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

test.each([
  ['getMany', 'getValues'],
  ['removeMany', 'removeValues'],
])('%s stays under the SQLite variable limit', async (method, nativeMethod) => {
  const {storage, nativeModule} = createSubject();

  await storage[method](Array.from({length: 2000}, (_, index) => `${index}`));

  expect(
    nativeModule[nativeMethod].mock.calls.map(([, keys]) => keys.length),
  ).toEqual([900, 900, 200]);
});
