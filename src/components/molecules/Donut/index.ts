export * from './Donut';
