export const planMutationHandlers = {};
export const planSyncSources = [];
