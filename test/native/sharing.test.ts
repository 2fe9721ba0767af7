import {startNativeRuntime} from './support/startNativeRuntime';

describe.each(['android', 'ios'])('on %s', platform => {
  let sharing;
  let open;

  beforeEach(() => {
    open = startNativeRuntime(platform).RNShare.open;
    const {
      createSystemSharing,
    } = require('@services/sharing/createSystemSharing');
    sharing = createSystemSharing();
  });

  test('shareText passes the text as the message', async () => {
    await sharing.shareText('Join with 042913');

    expect(open).toHaveBeenCalledWith(
      expect.objectContaining({message: 'Join with 042913'}),
    );
  });

  test('dismissing the share sheet is not an error', async () => {
    open.mockResolvedValue({success: false});

    await expect(sharing.shareText('Update')).resolves.toBeUndefined();
  });

  test('shareTextFile passes UTF-8 content, including the byte order mark', async () => {
    const text = '\uFEFFJosé,王芳,🎉';

    await sharing.shareTextFile({
      fileName: 'roof.csv',
      mimeType: 'text/csv',
      text,
    });

    expect(open).toHaveBeenCalledWith({
      urls: [`data:text/csv;base64,${Buffer.from(text).toString('base64')}`],
      filenames: ['roof.csv'],
      type: 'text/csv',
      useInternalStorage: true,
      failOnCancel: false,
    });
  });

  test('sharePdfFile passes the content under its file name', async () => {
    const uri = 'data:application/pdf;base64,JVBERi0=';

    await sharing.sharePdfFile({fileName: 'roof.pdf', uri});

    expect(open).toHaveBeenCalledWith(
      expect.objectContaining({
        urls: [uri],
        filenames: ['roof.pdf'],
        type: 'application/pdf',
      }),
    );
  });
});
