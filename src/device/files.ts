export interface PickedFile {
  /** Readable by `Files` until `deleteCachedFiles` is called. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Each picker resolves with `null` when the user cancels it. */
export interface Pickers {
  pickCsvFile(): Promise<PickedFile | null>;
  /** Offers PDF, image and Office documents. */
  pickEventFile(): Promise<PickedFile | null>;
  /** Resolves with a JPEG or PNG file, scaled down to 1600 px wide. */
  pickBanner(): Promise<PickedFile | null>;
}

export interface UploadRequest {
  file: PickedFile;
  url: string;
  headers: Record<string, string>;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Files {
  readBytes(file: PickedFile): Promise<Uint8Array>;
  /**
   * POSTs the file as the raw request body. Resolves for every HTTP status, and
   * rejects on a network error or a timeout.
   */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Deletes the app's copies of picked, viewed, shared and saved files. */
  deleteCachedFiles(): Promise<void>;
}

/** `{url}` is downloaded first, and rejects unless the status is 200. */
export type FileContent =
  {text: string} | {base64: string} | {bytes: Uint8Array} | {url: string};

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: FileContent;
}

/** Dismissing a system sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the system's save dialog; resolves with `false` if cancelled. */
  saveFile(file: OutgoingFile): Promise<boolean>;
}
