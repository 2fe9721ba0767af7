import type {trail as english} from '../en/trail';
import type {Translation} from '../Translation';

export const trail: Translation<typeof english> = {};
