export type MainDrawerParams = {
  FundList: undefined;
  Fund: {fundId: string};
};
