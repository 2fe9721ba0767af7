export * from './TargetChart';
