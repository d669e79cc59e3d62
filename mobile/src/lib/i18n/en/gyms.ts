export const gyms = {} as const;
