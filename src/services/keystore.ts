/** The platform keystore, which holds the session token. */
export interface Keystore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
