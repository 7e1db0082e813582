import type { StoredFile } from '@ride/client/files/FileStorage';

/** Presents the share sheet, and resolves when it closes. The recipient sees the file's name. */
export type ShareFile = (file: StoredFile) => Promise<void>;
