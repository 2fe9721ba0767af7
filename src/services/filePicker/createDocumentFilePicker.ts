import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {FilePicker} from './FilePicker';

function getSheetTypes(): string[] {
  const platformTypes =
    Platform.OS === 'android'
      ? // A CSV attachment sent from Windows carries Excel's MIME type.
        ['text/tab-separated-values', 'application/vnd.ms-excel']
      : ['public.tab-separated-values-text'];
  return [types.csv, types.plainText, platformTypes].flat();
}

/** React Native's fetch reads `content://` (Android) and `file://` (iOS) URIs. */
async function readText(uri: string): Promise<string> {
  const response = await fetch(uri);
  // For invalid UTF-8, Android substitutes U+FFFD and iOS resolves with no value.
  const text: unknown = await response.text();
  if (typeof text !== 'string') {
    throw new Error('The picked file is not valid UTF-8');
  }
  return text;
}

export function createDocumentFilePicker(): FilePicker {
  return {
    async pickSheet() {
      try {
        const [{name, size, uri}] = await pick({
          mode: 'import',
          type: getSheetTypes(),
        });
        return {
          name: name ?? '',
          sizeBytes: size,
          readText: () => readText(uri),
        };
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
