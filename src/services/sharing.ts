export interface Sharing {
  /** Opens the system share sheet. Resolves also when the player cancels. */
  shareText(text: string): Promise<void>;
}
