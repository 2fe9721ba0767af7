export {FormNote} from './FormNote';
