export const challengeMutations = [] as const;
