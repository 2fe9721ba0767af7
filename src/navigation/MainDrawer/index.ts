export {MainDrawer} from './MainDrawer';
