export {FundTabs} from './FundTabs';
