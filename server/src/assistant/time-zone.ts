import { LRUCache } from 'lru-cache';

const CACHE_SIZE = 500;

/** An `Intl.DateTimeFormat` is slow to create and to garbage-collect. */
const canonicalNames = new LRUCache<string, string>({
  max: CACHE_SIZE,
  memoMethod: timeZone => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
});

/** Zone names ignore case, so caches use this name as their key. Throws for an unknown zone. */
export function getCanonicalTimeZone(timeZone: string): string {
  return canonicalNames.memo(timeZone);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(getCanonicalTimeZone(timeZone));
  } catch {
    return false;
  }
}
