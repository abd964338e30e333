export const offlineGuide = {} as const;
