import {LIMITS} from '@ledger/limits';
import {parseSheet} from '@ledger/sheets/parseSheet';
import {CONTEXT, readText} from './readText';

const ACCENTED_TABLE = 'Name,Amount\nJosé,5';

describe('parseSheet', () => {
  test.each([
    ['blank text', ' \n', 'empty'],
    [
      'Latin-1',
      Buffer.from(ACCENTED_TABLE, 'latin1').toString(),
      'undecodable',
    ],
    ['UTF-16', Buffer.from('Ana,5', 'utf16le').toString(), 'undecodable'],
    ['too many bytes', 'é'.repeat(LIMITS.sheetBytes / 2 + 1), 'tooLarge'],
    [
      'too many table rows',
      `Name,Amount\n${'Ana,5\n'.repeat(LIMITS.sheetRows + 1)}`,
      'tooManyRows',
    ],
    [
      'too many list lines',
      'Ana 5\n'.repeat(LIMITS.sheetRows * 2),
      'tooManyRows',
    ],
  ])('refuses %s', (_description, text, problem) => {
    expect(parseSheet(text, CONTEXT)).toEqual({ok: false, problem});
  });

  test('names the line of an unclosed quote', () => {
    expect(parseSheet('Name,Amount\nAna,5\n"Ben,5\nEva,5', CONTEXT)).toEqual({
      ok: false,
      problem: 'malformedQuotes',
      line: 3,
    });
  });

  test('does not count title and total rows against the limit', () => {
    const text = `Roof\nName,Amount\n${'Ana,5\n'.repeat(LIMITS.sheetRows)}Total,25000`;
    expect(readText(text).rows).toHaveLength(LIMITS.sheetRows);
  });
});
