export const planMutations = [] as const;
