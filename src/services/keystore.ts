/** The platform keystore, the only place where a session token is stored. */
export interface Keystore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** Returns the tokens of ended sessions that the server has yet to revoke. */
  readUnrevokedTokens(): Promise<string[]>;
  writeUnrevokedTokens(tokens: string[]): Promise<void>;
}
