export * from './FormScrollView';
