import type {invite as english} from '../en/invite';
import type {Translation} from '../Translation';

export const invite: Translation<typeof english> = {};
