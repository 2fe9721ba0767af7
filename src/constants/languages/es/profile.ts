import type {profile as english} from '../en/profile';
import type {Translation} from '../Translation';

export const profile: Translation<typeof english> = {};
