export * from './LegendItem';
