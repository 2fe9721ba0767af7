export {AddEntry} from './AddEntry';
