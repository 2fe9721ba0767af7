export * from './ScreenTemplate';
export {KEEP_SCROLL_OFFSET, LIST_CONTENT_STYLE} from './styles';
