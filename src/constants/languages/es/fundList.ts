import type {fundList as english} from '../en/fundList';
import type {Translation} from '../Translation';

export const fundList: Translation<typeof english> = {};
