import type {createFund as english} from '../en/createFund';
import type {Translation} from '../Translation';

export const createFund: Translation<typeof english> = {};
