import type {entryDetail as english} from '../en/entryDetail';
import type {Translation} from '../Translation';

export const entryDetail: Translation<typeof english> = {};
