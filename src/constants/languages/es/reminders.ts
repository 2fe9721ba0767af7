import type {reminders as english} from '../en/reminders';
import type {Translation} from '../Translation';

export const reminders: Translation<typeof english> = {};
