export const challengeMutationHandlers = {};
export const challengeSyncSources = [];
