import type {errors as english} from '../en/errors';
import type {Translation} from '../Translation';

export const errors: Translation<typeof english> = {};
