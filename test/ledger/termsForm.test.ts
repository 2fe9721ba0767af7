import * as v from 'valibot';
import {
  createTermsFormSchema,
  diffTerms,
  toTermsInput,
} from '@ledger/forms/termsForm';

const TERMS = {
  name: 'Roof repair',
  description: 'Before winter',
  targetMinor: 1500_50,
  currency: 'EUR',
  deadline: '2027-02-01',
};

function parseForm(changes, currentDeadline?: string) {
  const input = {...toTermsInput(TERMS, 'en-US'), ...changes};
  const schema = createTermsFormSchema({
    currency: input.currency,
    locale: 'en-US',
    currentDeadline,
  });
  return v.safeParse(schema, input);
}

beforeAll(() => jest.useFakeTimers({now: new Date(2027, 0, 8, 12)}));
afterAll(() => jest.useRealTimers());

describe('createTermsFormSchema', () => {
  test.each(['en-US', 'de-DE', 'ar-EG'])(
    'parses unedited input back to the same terms in %s',
    locale => {
      const schema = createTermsFormSchema({currency: 'EUR', locale});

      expect(v.parse(schema, toTermsInput(TERMS, locale))).toEqual(TERMS);
    },
  );

  test.each([
    [{name: ' ab '}, 'fundName'],
    [{description: 'x'.repeat(501)}, 'description'],
    [{currency: ''}, 'currency'],
    [{target: '0'}, 'notPositive'],
    [{target: '10.5', currency: 'JPY'}, 'tooManyDecimals'],
    [{target: '10.125', currency: 'KWD'}, 'tooManyDecimals'],
    [{deadline: '2027-01-08'}, 'deadline'],
  ])('refuses invalid input %# with its error code', (changes, expected) => {
    expect(parseForm(changes).issues?.[0].message).toBe(expected);
  });

  test('requires a deadline for a new fund', () => {
    expect(parseForm({deadline: ''}, '').issues?.[0].message).toBe('date');
  });

  test('accepts an unchanged past deadline', () => {
    expect(parseForm({deadline: '2026-12-01'}, '2026-12-01').success).toBe(
      true,
    );
  });

  test('refuses a change to another past deadline', () => {
    expect(parseForm({deadline: '2026-12-02'}, '2026-12-01').success).toBe(
      false,
    );
  });
});

describe('diffTerms', () => {
  test.each([
    {name: 'New roof'},
    {description: ''},
    {targetMinor: 2000_00, deadline: '2027-03-01'},
  ])('returns only the changed fields %j', changes => {
    expect(diffTerms(TERMS, {...TERMS, ...changes})).toStrictEqual({
      kind: 'terms',
      ...changes,
    });
  });

  test('returns null for equal terms', () => {
    expect(diffTerms(TERMS, {...TERMS})).toBeNull();
  });
});
