import { createHmac } from 'node:crypto';

/** For values with few possibilities, which an unkeyed hash would reveal by enumeration. */
export function calculateKeyedHash(secret: string, value: string): Buffer {
  return createHmac('sha256', secret).update(value).digest();
}
