export * from './FundTabBar';
