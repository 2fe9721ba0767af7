import type {Sharing} from '@services/sharing/Sharing';
import {showShareSheet} from './showShareSheet';

interface SharedItem {
  /** Null for shared text. */
  fileName: string | null;
  /** For a PDF, the HTML that it was rendered from. */
  text: string;
}

export interface BrowserSharing extends Sharing {
  getLastSharedItem(): SharedItem | null;
}

export function createBrowserSharing(): BrowserSharing {
  let lastSharedItem: SharedItem | null = null;
  return {
    shareText(text) {
      lastSharedItem = {fileName: null, text};
      return showShareSheet(text);
    },
    shareTextFile({fileName, mimeType, text}) {
      lastSharedItem = {fileName, text};
      return showShareSheet(text, {
        textContent: `Download ${fileName}`,
        href: URL.createObjectURL(new Blob([text], {type: mimeType})),
        download: fileName,
      });
    },
    async sharePdfFile({fileName, uri}) {
      const response = await fetch(uri);
      lastSharedItem = {fileName, text: await response.text()};
      return showShareSheet(fileName, {
        textContent: 'Open to print',
        href: uri,
        target: '_blank',
      });
    },
    getLastSharedItem: () => lastSharedItem,
  };
}
