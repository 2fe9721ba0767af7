export {Profile} from './Profile';
