export interface PickedFile {
  name: string;
  /** Can be appended to a FormData. */
  content: Blob;
}

/** The system's file picker and share sheet. Cancelling either is not an error. */
export interface FileTransfer {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Shares `text` as a UTF-8 file. */
  shareCsv(fileName: string, text: string): Promise<void>;
}
