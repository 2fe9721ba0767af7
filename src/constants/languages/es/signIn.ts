import type {signIn as english} from '../en/signIn';
import type {Translation} from '../Translation';

export const signIn: Translation<typeof english> = {};
