export * from './ErrorBanner';
