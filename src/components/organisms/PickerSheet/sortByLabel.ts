import {weakMapMemoize} from '@reduxjs/toolkit';
import {compareText, foldText} from '@ledger/text';
import type {PickerOption} from './searchOptions';

// The list is rebuilt whenever a draft changes state, and names rarely change.
const getSortKey = weakMapMemoize(foldText);

export function sortByLabel(options: PickerOption[]): PickerOption[] {
  return options
    .map(option => ({option, sortKey: getSortKey(option.label)}))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({option}) => option);
}
