import type {PdfRenderer} from '@services/pdf/PdfRenderer';

/** Keeps the HTML as it is; the browser's print dialog turns it into a PDF. */
export function createBrowserPdfRenderer(): PdfRenderer {
  return {
    renderPdf: async (html, fileName) => ({
      fileName,
      uri: URL.createObjectURL(
        new Blob([html], {type: 'text/html;charset=utf-8'}),
      ),
    }),
  };
}
