import * as v from 'valibot';
import {getDaysUntil} from '../calendar';
import {calendarDateSchema, type FieldError} from '../fields';
import {parseAmount, type AmountError} from '../money/parseAmount';

export type FormError = FieldError | AmountError | 'deadline' | 'person';

/** Turns typed text into minor units. */
export function createAmountTextSchema(
  options: Parameters<typeof parseAmount>[1],
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const result = parseAmount(dataset.value, options);
      if (!result.ok) {
        addIssue({message: result.reason});
        return NEVER;
      }
      return result.amountMinor;
    }),
  );
}

export const futureDeadlineSchema = v.pipe(
  calendarDateSchema,
  v.check(date => getDaysUntil(date, Date.now()) > 0, 'deadline'),
);
