export interface SharedFile {
  /** A file in the cache directory, the only one that Android lets other apps read. */
  uri: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves also when the player cancels. */
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
