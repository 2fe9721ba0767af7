export * from './IntegrityBadge';
