import type {navigation as english} from '../en/navigation';
import type {Translation} from '../Translation';

export const navigation: Translation<typeof english> = {};
