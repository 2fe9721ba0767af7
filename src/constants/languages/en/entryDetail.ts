export const entryDetail = {} as const;
