export {EditTerms} from './EditTerms';
