export const sheetImport = {} as const;
