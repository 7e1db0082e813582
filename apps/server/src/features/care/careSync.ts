export const careMutationHandlers = {};
export const careSyncSources = [];
