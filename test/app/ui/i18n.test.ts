import {TRANSLATIONS} from '@constants/languages';
import {createI18n, resolveLanguage} from '@utils/i18n';

function collectVariables(translation: object): object {
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? new Set(value.match(/{{(?!count\b)[^}]+}}/g))
        : collectVariables(value),
    ]),
  );
}

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['ca-ES', 'es-ES'], 'es'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('device tags %j resolve to %s', (deviceTags, expected) => {
  expect(resolveLanguage('device', deviceTags)).toBe(expected);
});

test('an explicit preference overrides the device tags', () => {
  expect(resolveLanguage('en', ['es-ES'])).toBe('en');
});

test.each([
  ['en', 1, '1 day left'],
  ['en', 12, '12 days left'],
  ['es', 1, 'Queda 1 día'],
  ['es', 12, 'Quedan 12 días'],
] as const)(
  'selects the %s plural form for %d',
  (language, count, expected) => {
    expect(createI18n(language).t('common.daysLeft', {count})).toBe(expected);
  },
);

test.each(["O'Neil & <Sons>", '$t(common.save)', '{{name}}', '$&'])(
  'interpolates %s verbatim',
  name => {
    expect(createI18n('en').t('common.addNamed', {name})).toBe(`Add “${name}”`);
  },
);

test('Spanish text uses the same variables as English text', () => {
  expect(collectVariables(TRANSLATIONS.es)).toEqual(
    collectVariables(TRANSLATIONS.en),
  );
});
