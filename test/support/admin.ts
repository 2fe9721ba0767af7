import {connectAdmin} from '../../dev/backend/connectAdmin';
import {ports} from './ports';

export const {adminAuth, adminFirestore} = connectAdmin(ports);
