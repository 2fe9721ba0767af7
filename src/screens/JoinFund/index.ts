export {JoinFund} from './JoinFund';
