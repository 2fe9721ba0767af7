export const fundList = {} as const;
