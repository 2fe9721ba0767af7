export * from './DraftRow';
