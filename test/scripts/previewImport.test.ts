import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sheetImport} from '@constants/languages/en/sheetImport';

const inputDirectory = mkdtempSync(join(tmpdir(), 'preview-import-'));

function runPreview(content: string | Buffer, ...extraArguments: string[]) {
  const filePath = join(inputDirectory, 'sheet.csv');
  writeFileSync(filePath, content);
  const command = 'run -s import:preview -- --currency EUR --locale en-US';
  return spawnSync(
    'npm',
    [...command.split(' '), filePath, ...extraArguments],
    {encoding: 'utf8'},
  );
}

afterAll(() => rmSync(inputDirectory, {recursive: true}));

describe('npm run import:preview', () => {
  test('prints rows and skipped lines as JSON', () => {
    const {stdout} = runPreview(
      'Name,Amount\nShop,5\nTotal,5',
      '--type',
      'spending',
    );
    expect(JSON.parse(stdout)).toEqual({
      rows: [
        {
          type: 'spending',
          name: 'Shop',
          amountMinor: 500,
          memo: null,
          date: null,
        },
      ],
      skipped: [{line: 3, reason: sheetImport.skipReasons.total}],
    });
  });

  test("exits 1 with the app's message for undecodable text", () => {
    expect(runPreview(Buffer.from('José,5', 'latin1'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: `${sheetImport.problems.undecodable}\n`,
    });
  });

  test('names the line and value of an ambiguous date', () => {
    expect(runPreview('Date,Name,Amount\n01/02/2026,Ana,5')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('01/02/2026 on line 2'),
    });
  });
});
