import * as v from 'valibot';
import {displayNameSchema} from '../fields';

export const displayNameFormSchema = v.object({displayName: displayNameSchema});
