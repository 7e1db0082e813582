/** A file in one account's directory. `fileName` has no path separator. */
export interface StoredFile {
  accountId: string;
  fileName: string;
}

export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `totalByteCount` is 0 or negative when the size is unknown. */
  onProgress: (transferredByteCount: number, totalByteCount: number) => void;
}

export interface FileUpload extends FileTransfer {
  method: 'PUT' | 'POST';
  /** The file that becomes the request body. */
  sourceUri: string;
}

export interface TransferResponse {
  statusCode: number;
  /** Empty after a successful download. */
  bodyText: string;
}

/** One directory for each account. Callers transfer files through uploadFile and downloadFile. */
export interface FileStorage {
  listFileNames(accountId: string): Promise<string[]>;
  /** The URI for an Image or an upload, or null when the file does not exist. It can change between launches. */
  findUri(file: StoredFile): Promise<string | null>;
  /** Replaces an existing file. */
  writeBase64(file: StoredFile, base64: string): Promise<void>;
  /** `file` must not exist. */
  copyFrom(sourceUri: string, file: StoredFile): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(file: StoredFile): Promise<void>;
  deleteDirectory(accountId: string): Promise<void>;
  /** Rejects when no response arrives. */
  upload(upload: FileUpload): Promise<TransferResponse>;
  /** Rejects when no response arrives. Writes `file` only when the whole of a 2xx response has arrived. */
  download(transfer: FileTransfer, file: StoredFile): Promise<TransferResponse>;
}
