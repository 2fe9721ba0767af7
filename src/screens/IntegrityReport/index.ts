export {IntegrityReport} from './IntegrityReport';
