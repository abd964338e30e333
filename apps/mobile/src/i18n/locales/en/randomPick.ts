export const randomPick = {} as const;
