import './shareSheet.css';

const MAX_PREVIEW_LENGTH = 4000;

type LinkAttributes = Partial<
  Pick<HTMLAnchorElement, 'textContent' | 'href' | 'download' | 'target'>
>;

/** Resolves when the sheet is closed. */
export function showShareSheet(
  previewText: string,
  link?: LinkAttributes,
): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'share-sheet';
  dialog.ariaLabel = 'Share sheet';

  const preview = document.createElement('pre');
  preview.textContent = previewText.slice(0, MAX_PREVIEW_LENGTH);

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';
  closeButton.addEventListener('click', () => dialog.close());

  dialog.append(preview, closeButton);
  if (link) {
    dialog.append(Object.assign(document.createElement('a'), link));
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
