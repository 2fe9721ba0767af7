import type {join as english} from '../en/join';
import type {Translation} from '../Translation';

export const join: Translation<typeof english> = {};
