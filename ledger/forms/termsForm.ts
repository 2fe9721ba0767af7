import * as v from 'valibot';
import type {CalendarDate} from '../calendar';
import {
  calendarDateSchema,
  currencySchema,
  descriptionSchema,
  fundNameSchema,
} from '../fields';
import {createAmountTextSchema, futureDeadlineSchema} from './formFields';
import type {Terms} from '../documents/funds';
import {formatAmountInput} from '../money/formatMoney';
import type {TermsChange} from '../documents/payloads';
import {MAX_TARGET_DECIMAL_COUNT} from '../terms';

/** Terms as typed into a form. */
export type TermsInput = Omit<Terms, 'targetMinor'> & {target: string};

interface TermsFormOptions {
  currency: string;
  locale: string;
  /** Accepted even if it has passed, so that other terms can change without it. */
  currentDeadline?: CalendarDate;
}

export function createTargetSchema(
  currency: string,
  locale: string,
): v.GenericSchema<string, number> {
  return createAmountTextSchema({
    currency,
    locale,
    maxDecimalCount: MAX_TARGET_DECIMAL_COUNT,
  });
}

export function createTermsFormSchema({
  currency,
  locale,
  currentDeadline,
}: TermsFormOptions): v.GenericSchema<TermsInput, Terms> {
  return v.pipe(
    v.object({
      name: fundNameSchema,
      description: descriptionSchema,
      currency: currencySchema,
      target: createTargetSchema(currency, locale),
      deadline: v.lazy(date =>
        date === currentDeadline ? calendarDateSchema : futureDeadlineSchema,
      ),
    }),
    v.transform(({target, ...terms}) => ({...terms, targetMinor: target})),
  );
}

export function toTermsInput(
  {name, description, currency, targetMinor, deadline}: Terms,
  locale: string,
): TermsInput {
  const target = formatAmountInput(targetMinor, currency, locale);
  return {name, description, currency, target, deadline};
}

/** Returns a change with only the fields that differ, or null if none does. */
export function diffTerms(
  previous: Terms,
  {name, description, targetMinor, deadline}: Terms,
): TermsChange | null {
  const changedFields = {
    ...(name !== previous.name && {name}),
    ...(description !== previous.description && {description}),
    ...(targetMinor !== previous.targetMinor && {targetMinor}),
    ...(deadline !== previous.deadline && {deadline}),
  };
  return Object.keys(changedFields).length > 0
    ? {kind: 'terms', ...changedFields}
    : null;
}
