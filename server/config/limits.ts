import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

const MEGABYTE = 1024 * 1024;

export const API_BODY_BYTES = MEGABYTE;
export const PUBLISH_BODY_BYTES = 32 * MEGABYTE;
export const FORM_BODY_BYTES = 4096;

/** Of one account, in one process. The app makes four. */
export const REQUESTS_AT_ONCE = 32;
export const MAX_FORMER_ACCOUNTS = 100;
export const HEALTH_CHECK_TIME = 3 * SECOND;
export const STOPPING_TIME = 8 * SECOND;

export const SIGN_IN_CODE_LIFE = 10 * MINUTE;
export const SIGN_IN_CODE_TRIES = 5;
/** For one address. A year of guessing six digits then has a chance of 0.73%. */
export const WRONG_CODES_PER_DAY = 20;
/** Outlasts the hour for which an inbox can be refused more mail. */
export const LONG_CODE_LIFE = HOUR + SIGN_IN_CODE_LIFE;
export const RETURN_CODE_LIFE = 2 * MINUTE;
export const MANAGE_LINK_LIFE = 15 * MINUTE;
/** Counted from the session's last use. */
export const SESSION_LIFE = 180 * DAY;

export const DEFAULT_RATE_LIMITS = {
  codesPerEmailPerHour: 5,
  codesPerIpPerHour: 100,
  requestsPerUserPerMinute: 600,
  requestsPerIpPerMinute: 3000,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;
