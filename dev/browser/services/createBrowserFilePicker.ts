import type {FilePicker} from '@services/filePicker/FilePicker';

function pickFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickSheet() {
      const file = await pickFile('.csv,.tsv,.txt');
      return file
        ? {name: file.name, sizeBytes: file.size, readText: () => file.text()}
        : null;
    },
  };
}
