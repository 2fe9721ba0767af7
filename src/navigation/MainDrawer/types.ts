import type {FundTabParams} from '../FundTabs/types';

export type MainDrawerParams = {
  FundList: undefined;
  Fund: {fundId: string; screen?: keyof FundTabParams};
};
