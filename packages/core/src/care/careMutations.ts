export const careMutations = [] as const;
