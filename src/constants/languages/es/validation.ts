import type {validation as english} from '../en/validation';
import type {Translation} from '../Translation';

export const validation: Translation<typeof english> = {};
