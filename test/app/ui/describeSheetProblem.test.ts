import {
  describeSheetProblem,
  describeSkipReason,
} from '@utils/describeSheetProblem';
import {createI18n} from '@utils/i18n';

test.each([
  ['en', 'tooLarge', 'larger than 2 MB'],
  ['en', 'tooManyRows', 'more than 5,000 rows'],
  ['en', 'tooManyPeople', 'at most 1,000 people'],
  ['es', 'tooLarge', 'más de 2 MB'],
  ['es', 'tooManyRows', 'más de 5000 filas'],
  ['es', 'tooManyPeople', 'hasta 1000 personas'],
] as const)(
  'the %s message for %s states its limit',
  (language, problem, expected) => {
    expect(describeSheetProblem(problem, createI18n(language).t)).toContain(
      expected,
    );
  },
);

test('a skip reason states the maximum length', () => {
  expect(describeSkipReason('memoTooLong', createI18n('en').t)).toBe(
    'The memo is longer than 140 characters',
  );
});
