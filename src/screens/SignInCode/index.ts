export {SignInCode} from './SignInCode';
