export * from './CardSegment';
