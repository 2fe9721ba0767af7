import type {integrity as english} from '../en/integrity';
import type {Translation} from '../Translation';

export const integrity: Translation<typeof english> = {};
