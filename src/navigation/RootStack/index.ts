export {RootStack} from './RootStack';
