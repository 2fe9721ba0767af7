export * from './PickerSheet';
export type {PickerOption} from './searchOptions';
export * from './sortByLabel';
