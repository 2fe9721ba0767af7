export * from './ScreenTemplate';
export {LIST_CONTENT_STYLE} from './styles';
