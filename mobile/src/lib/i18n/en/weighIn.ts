export const weighIn = {} as const;
