import type {dashboard as english} from '../en/dashboard';
import type {Translation} from '../Translation';

export const dashboard: Translation<typeof english> = {};
