import {generatePDF} from 'react-native-html-to-pdf';
import type {PdfRenderer} from './PdfRenderer';

const A4_SIZE_POINTS = {width: 595, height: 842};

// Android takes these from the document's CSS. The iOS defaults are a beige
// page with 10-point margins and no CSS backgrounds.
const IOS_PAGE_STYLE = {
  bgColor: '#FFFFFF',
  padding: 36,
  shouldPrintBackgrounds: true,
};

// On Android the library writes its options to the system log, which truncates
// a message at 4 kB. HTML parsers ignore whitespace before the doctype.
const LOG_PADDING = ' '.repeat(4096);

export function createHtmlToPdfRenderer(): PdfRenderer {
  return {
    async renderPdf(html, fileName) {
      // Android adds random digits to the name of the file on disk, so return
      // the content, which the share sheet saves under `fileName`.
      const {base64} = await generatePDF({
        html: LOG_PADDING + html,
        base64: true,
        ...A4_SIZE_POINTS,
        ...IOS_PAGE_STYLE,
      });
      if (!base64) {
        throw new Error('generatePDF returned no base64 content');
      }
      return {fileName, uri: `data:application/pdf;base64,${base64}`};
    },
  };
}
