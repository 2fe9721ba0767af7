export type FundTabParams = {
  Dashboard: undefined;
  Trail: undefined;
  Members: undefined;
  FundSettings: undefined;
};
