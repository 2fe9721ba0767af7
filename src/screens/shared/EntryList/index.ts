export {EntryList} from './EntryList';
