export interface Files {
  /** Reads a UTF-8 file. */
  readText(uri: string): Promise<string>;
  /** Writes a UTF-8 file that the system may delete later, and returns its URI. */
  writeTemporaryText(fileName: string, text: string): Promise<string>;
  deleteFile(uri: string): Promise<void>;
  /**
   * Copies an image into the app's permanent directory and returns the URI to store in a creature.
   * A copy that no creature references is deleted at the next launch.
   */
  createPermanentCopy(uri: string): Promise<string>;
  /** Like `createPermanentCopy`, for a downloaded image. */
  writePermanentBlob(blob: Blob): Promise<string>;
  listPermanentUris(): Promise<string[]>;
  /** Returns the current location of a permanent copy: iOS moves the directory on an update. */
  resolvePermanentUri(uri: string): string;
  /** Returns a `FormData` value for a permanent copy. Rejects when the file is missing. */
  createFormPart(uri: string): Promise<Blob>;
}
