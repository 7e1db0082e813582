export interface PickedDocument {
  /** A temporary copy. */
  uri: string;
  name: string;
  /** Null when the file's provider does not state it. */
  byteCount: number | null;
  /** Call it once the copy is no longer needed. */
  deleteCopy(): Promise<void>;
}

/** Presents the Files picker. Resolves to an empty list when the rider cancels. */
export type PickDocuments = () => Promise<PickedDocument[]>;
