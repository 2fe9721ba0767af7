export {Invite} from './Invite';
