export {FundSettings} from './FundSettings';
