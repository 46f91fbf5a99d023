/** The HTTP status of each stable error code. The app translates the codes. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  invalid_code: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  boss_unavailable: 409,
  ticket_exists: 409,
  purchase_expired: 409,
  purchase_in_use: 409,
  quota_exceeded: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
