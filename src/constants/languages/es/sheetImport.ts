import type {sheetImport as english} from '../en/sheetImport';
import type {Translation} from '../Translation';

export const sheetImport: Translation<typeof english> = {};
