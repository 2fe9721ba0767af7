export {Export} from './Export';
