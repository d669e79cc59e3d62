export const ladders = {} as const;
