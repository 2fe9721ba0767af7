export {Person} from './Person';
