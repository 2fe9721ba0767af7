export {DisplayNameField} from './DisplayNameField';
export {useDisplayNameForm} from './useDisplayNameForm';
