export * from './UiProvider';
