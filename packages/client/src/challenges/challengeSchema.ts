export const challengeSyncedTables = [];
