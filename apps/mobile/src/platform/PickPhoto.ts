export interface PickedPhoto {
  /** A temporary file. */
  uri: string;
  byteCount: number;
}

/** Presents the photo library, which needs no permission. Resolves to null when the rider cancels. */
export type PickPhoto = () => Promise<PickedPhoto | null>;
