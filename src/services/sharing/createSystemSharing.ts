import {Base64} from 'js-base64';
import Share, {type ShareOptions} from 'react-native-share';
import type {Sharing} from './Sharing';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({...options, failOnCancel: false});
}

function shareDataUri(
  dataUri: string,
  fileName: string,
  mimeType: string,
): Promise<void> {
  return openShareSheet({
    // With the singular `url` and `filename`, Android appends a second extension.
    urls: [dataUri],
    filenames: [fileName],
    type: mimeType,
    // The library's Android file provider does not serve the external cache.
    useInternalStorage: true,
  });
}

export function createSystemSharing(): Sharing {
  return {
    shareText: message => openShareSheet({message}),
    shareTextFile: ({fileName, mimeType, text}) =>
      shareDataUri(
        `data:${mimeType};base64,${Base64.encode(text)}`,
        fileName,
        mimeType,
      ),
    sharePdfFile: ({fileName, uri}) =>
      shareDataUri(uri, fileName, 'application/pdf'),
  };
}
