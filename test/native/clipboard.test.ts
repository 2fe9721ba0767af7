import {startNativeRuntime} from './support/startNativeRuntime';

test('copyText writes to the system clipboard', async () => {
  const {RNCClipboard} = startNativeRuntime('android');
  const {
    createSystemClipboard,
  } = require('@services/clipboard/createSystemClipboard');

  await createSystemClipboard().copyText('042913');

  expect(RNCClipboard.setString).toHaveBeenCalledWith('042913');
});
