export {FundList} from './FundList';
