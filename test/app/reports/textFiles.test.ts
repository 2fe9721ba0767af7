import {parseRecord} from '@ledger/integrity/record';
import {verifyFund} from '@ledger/integrity/verify';
import {buildFileName} from '@reports/buildFileName';
import {
  buildCsvFile,
  buildRecordFile,
  buildVerifiedRecordFile,
} from '@reports/textFiles';
import {createReport} from './createReport';

const WARNING_PREFIXES = [
  ['en', 'Broken: '],
  ['es', 'Alterado: '],
] as const;

function verifyRecord(text: string) {
  return verifyFund({
    ...parseRecord(text),
    checkpoints: [],
    organizerIds: null,
  });
}

describe('buildCsvFile', () => {
  test.each([
    ['en', /^\uFEFFSeq,Date,Type,Name,/],
    ['es', /^\uFEFFNúmero;Fecha;Tipo;Nombre;/],
  ] as const)('starts with the headers in %s', async (language, expected) => {
    const {text} = await buildCsvFile(createReport({language}));
    expect(text).toMatch(expected);
  });

  test.each(WARNING_PREFIXES)(
    'starts with the Broken warning in %s',
    async (language, expected) => {
      const {text} = await buildCsvFile(
        createReport({language, status: 'broken'}),
      );
      expect(text.split('\r\n')[0]).toContain(expected);
    },
  );
});

describe('buildRecordFile', () => {
  test('writes a record that verifies', () => {
    expect(verifyRecord(buildRecordFile(createReport()).text)).toBeNull();
  });

  test('omits the invite code and the seal', () => {
    expect(buildRecordFile(createReport()).text).not.toMatch(
      /inviteCode|headSeal/,
    );
  });

  test.each(WARNING_PREFIXES)(
    'carries the Broken warning in %s',
    (language, expected) => {
      const {text} = buildRecordFile(
        createReport({language, status: 'broken'}),
      );
      expect(JSON.parse(text).warning).toContain(expected);
    },
  );
});

describe('buildVerifiedRecordFile', () => {
  test('holds the entries that the Broken chain has lost', () => {
    const original = createReport();
    const broken = {...original, entries: original.entries.slice(1)};
    expect(
      verifyRecord(buildVerifiedRecordFile(broken, original).text),
    ).toBeNull();
  });
});

describe('buildFileName', () => {
  test.each([
    ['Roof repair', 'Roof-repair-statement-2027-01-08.pdf'],
    [
      '../../a\\b: "c"?%20\n\u202E.exe',
      'a-b-c-20-exe-statement-2027-01-08.pdf',
    ],
    ['屋根の修理 Añejo ❤️', '屋根の修理-Añejo-statement-2027-01-08.pdf'],
    ['🎉🎉🎉', 'statement-2027-01-08.pdf'],
  ])('names the statement of %j', (name, expected) => {
    expect(buildFileName('statement', createReport({terms: {name}}))).toBe(
      expected,
    );
  });

  test('translates the kind of file', () => {
    expect(buildFileName('csv', createReport({language: 'es'}))).toBe(
      'Roof-repair-movimientos-2027-01-08.csv',
    );
  });

  test('stays under 255 bytes for the longest fund name', () => {
    const report = createReport({
      terms: {name: '𠮷'.repeat(60)},
      language: 'es',
    });
    expect(
      Buffer.byteLength(buildFileName('verifiedRecord', report)),
    ).toBeLessThan(255);
  });
});
