export {TermsFields} from './TermsFields';
export {useTermsForm, type TermsControl} from './useTermsForm';
