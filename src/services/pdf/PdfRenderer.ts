import type {PdfFile} from '../sharing/Sharing';

export interface PdfRenderer {
  /** `fileName` includes the extension. */
  renderPdf(html: string, fileName: string): Promise<PdfFile>;
}
