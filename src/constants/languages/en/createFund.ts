export const createFund = {} as const;
