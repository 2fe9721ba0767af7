import {startNativeRuntime} from './support/startNativeRuntime';

const SHEET = {
  uri: 'content://downloads/7',
  name: 'roof.csv',
  size: 8,
  type: 'text/csv',
};

function createSubject(platform) {
  const {pick} = startNativeRuntime(platform).RNDocumentPicker;
  pick.mockResolvedValue([{...SHEET}]);
  const {
    createDocumentFilePicker,
  } = require('@services/filePicker/createDocumentFilePicker');
  return {filePicker: createDocumentFilePicker(), pick};
}

test.each([
  ['android', ['text/csv', 'text/tab-separated-values', 'text/plain']],
  [
    'ios',
    [
      'public.comma-separated-values-text',
      'public.tab-separated-values-text',
      'public.plain-text',
    ],
  ],
])(
  'on %s the picker offers CSV, TSV and plain text',
  async (platform, expectedTypes) => {
    const {filePicker, pick} = createSubject(platform);

    await filePicker.pickSheet();

    expect(pick.mock.lastCall[0].type).toEqual(
      expect.arrayContaining(expectedTypes),
    );
  },
);

test('pickSheet returns the name and size without reading the file', async () => {
  const {filePicker} = createSubject('android');

  expect(await filePicker.pickSheet()).toMatchObject({
    name: 'roof.csv',
    sizeBytes: 8,
  });
  expect(fetch).not.toHaveBeenCalled();
});

test('readText reads the picked URI', async () => {
  const {filePicker} = createSubject('android');
  jest.mocked(fetch).mockResolvedValue(new Response('José,20'));

  const file = await filePicker.pickSheet();

  expect(await file.readText()).toBe('José,20');
  expect(fetch).toHaveBeenCalledWith(SHEET.uri);
});

test('readText rejects when iOS decodes invalid UTF-8 to null', async () => {
  const {filePicker} = createSubject('ios');
  jest.mocked(fetch).mockResolvedValue({text: async () => null});

  const file = await filePicker.pickSheet();

  await expect(file.readText()).rejects.toThrow('not valid UTF-8');
});

test('pickSheet resolves to null on cancel', async () => {
  const {filePicker, pick} = createSubject('ios');
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickSheet()).toBeNull();
});

test('pickSheet rethrows any other error', async () => {
  const {filePicker, pick} = createSubject('android');
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(error);

  await expect(filePicker.pickSheet()).rejects.toBe(error);
});
