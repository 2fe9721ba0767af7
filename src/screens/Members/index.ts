export {Members} from './Members';
