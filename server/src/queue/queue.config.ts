import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();

export const queueSettings = {
  TICKET_LIFETIME_SECONDS: positiveInteger.default(600),
  MATCH_RECEIPT_TIMEOUT_SECONDS: positiveInteger.default(30),
  READY_TIMEOUT_SECONDS: positiveInteger.default(120),
  ROOM_START_TIMEOUT_SECONDS: positiveInteger.default(900),
  STARTED_ROOM_LIFETIME_SECONDS: positiveInteger.default(1800),
  WAIT_ESTIMATE_WINDOW_SECONDS: positiveInteger.default(600),
  QUEUE_ENTRIES_PER_USER_PER_HOUR: positiveInteger.default(60),
  QUEUE_SNAPSHOT_TTL_MS: positiveInteger.default(1000),
  QUEUE_SNAPSHOT_MIN_LENGTH: positiveInteger.default(100),
  QUEUE_SWEEP_INTERVAL_MS: positiveInteger.default(2000),
  QUEUE_HISTORY_DAYS: positiveInteger.default(7),
};
