import {
  containsLabel,
  searchOptions,
} from '@components/organisms/PickerSheet/searchOptions';

const OPTIONS = [
  {value: 'USD', label: 'Dólar estadounidense', description: 'USD'},
  {value: 'EUR', label: 'Euro'},
];

test.each([
  ['', ['USD', 'EUR']],
  [' DOLAR ', ['USD']],
  ['usd dólar', ['USD']],
  ['.*', []],
])('the query "%s" matches %j', (query, expected) => {
  expect(searchOptions(OPTIONS, query).map(({value}) => value)).toEqual(
    expected,
  );
});

test('containsLabel ignores case, accents and spacing', () => {
  expect(containsLabel(OPTIONS, 'dolar  Estadounidense')).toBe(true);
});

test('containsLabel rejects a prefix', () => {
  expect(containsLabel(OPTIONS, 'Eur')).toBe(false);
});
