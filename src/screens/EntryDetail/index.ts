export {EntryDetail} from './EntryDetail';
