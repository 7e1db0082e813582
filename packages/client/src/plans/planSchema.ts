export const planSyncedTables = [];
