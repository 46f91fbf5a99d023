export interface Network {
  /** The address of the Dexday server, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
