export const parent = {} as const;
