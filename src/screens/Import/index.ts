export {Import} from './Import';
