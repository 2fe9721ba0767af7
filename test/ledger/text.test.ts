import {
  cleanText,
  countCharacters,
  foldText,
  normalizeCode,
} from '@ledger/text';

test('cleanText replaces half an emoji as Firestore would', () => {
  expect(cleanText(' Thanks \uD83D ')).toBe('Thanks \uFFFD');
});

test('cleanText keeps a whole emoji', () => {
  expect(cleanText('Thanks 🙏🏽')).toBe('Thanks 🙏🏽');
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('a🙏')).toBe(2);
});

test('foldText ignores case, accents and spacing', () => {
  expect(foldText('  JOSÉ   Muñoz ')).toBe('jose munoz');
});

test.each(['482 913', ' 482-913\n', '٤٨٢٩١٣', '４８２９１３', '४८२ ९१३'])(
  'normalizeCode reads %j',
  text => {
    expect(normalizeCode(text)).toBe('482913');
  },
);
