import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from './Clipboard';

export function createSystemClipboard(): Clipboard {
  return {
    async copyText(text) {
      SystemClipboard.setString(text);
    },
  };
}
