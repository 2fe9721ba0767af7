import {startNativeRuntime} from './support/startNativeRuntime';

let renderer;
let convert;

beforeEach(() => {
  convert = startNativeRuntime('ios').HtmlToPdf.convert;
  convert.mockResolvedValue({filePath: '/cache/1.pdf', base64: 'JVBERi0='});
  const {
    createHtmlToPdfRenderer,
  } = require('@services/pdf/createHtmlToPdfRenderer');
  renderer = createHtmlToPdfRenderer();
});

test('renderPdf requests white A4 pages', async () => {
  await renderer.renderPdf('<p>Roof</p>', 'roof.pdf');

  expect(convert).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    }),
  );
});

test('renderPdf keeps the document out of the 4 kB that Android logs', async () => {
  await renderer.renderPdf('<p>Roof</p>', 'roof.pdf');

  const [{html}] = convert.mock.lastCall;
  expect(html).toMatch(/^ {4096}<p>Roof<\/p>$/);
});

test('renderPdf returns the content as a data URI', async () => {
  expect(await renderer.renderPdf('<p>Roof</p>', 'roof.pdf')).toEqual({
    fileName: 'roof.pdf',
    uri: 'data:application/pdf;base64,JVBERi0=',
  });
});

test('renderPdf rejects when the library returns no content', async () => {
  convert.mockResolvedValue({filePath: '/cache/1.pdf', base64: ''});

  await expect(renderer.renderPdf('<p>Roof</p>', 'roof.pdf')).rejects.toThrow(
    'no base64 content',
  );
});
