import { DAY_MS, MINUTE_MS } from '../../../domain/src/index.ts';

/** Both stores retry a failed renewal for up to 60 days. */
const MAX_RECOVERY_MS = 60 * DAY_MS;

/**
 * Returns when to ask the store again, or null for never. An active subscription is checked every
 * `intervalMs` and at its expiry. After the expiry the delay doubles, from a minute up to a day.
 */
export function calculateNextCheck(
  expiresAtMs: number,
  nowMs: number,
  intervalMs: number,
): Date | null {
  if (expiresAtMs > nowMs) {
    return new Date(Math.min(nowMs + intervalMs, expiresAtMs));
  }
  const overdueMs = nowMs - expiresAtMs;
  return overdueMs > MAX_RECOVERY_MS
    ? null
    : new Date(nowMs + Math.min(Math.max(overdueMs, MINUTE_MS), DAY_MS));
}
