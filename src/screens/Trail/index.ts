export {Trail} from './Trail';
