import type {IconName} from '@icons/icons';
import {createWordMatcher, foldText} from '@ledger/text';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** Keeps the options whose label and description contain every word of `query`. */
export function searchOptions<Value extends string>(
  options: readonly PickerOption<Value>[],
  query: string,
): readonly PickerOption<Value>[] {
  if (query === '') {
    return options;
  }
  const matchesQuery = createWordMatcher(query);
  return options.filter(({label, description = ''}) =>
    matchesQuery(`${label} ${description}`),
  );
}

export function containsLabel(
  options: readonly PickerOption[],
  label: string,
): boolean {
  const foldedLabel = foldText(label);
  return options.some(option => foldText(option.label) === foldedLabel);
}
