export * from './RowError';
