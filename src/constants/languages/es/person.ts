import type {person as english} from '../en/person';
import type {Translation} from '../Translation';

export const person: Translation<typeof english> = {};
