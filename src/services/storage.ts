/** AsyncStorage binds a call's keys to one SQLite statement, which takes 999 up to Android 11. */
export const MAX_KEY_COUNT = 999;

/** Key-value storage. A value must stay under 2 MB, and `setMany` is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
