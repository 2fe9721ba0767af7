export {CreateFund} from './CreateFund';
