import type {reports as english} from '../en/reports';
import type {Translation} from '../Translation';

export const reports: Translation<typeof english> = {};
