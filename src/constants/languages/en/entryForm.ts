export const entryForm = {} as const;
