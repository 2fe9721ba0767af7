export {ChooseName} from './ChooseName';
