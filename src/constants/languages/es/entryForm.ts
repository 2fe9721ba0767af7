import type {entryForm as english} from '../en/entryForm';
import type {Translation} from '../Translation';

export const entryForm: Translation<typeof english> = {};
