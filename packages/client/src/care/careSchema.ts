export const careSyncedTables = [];
