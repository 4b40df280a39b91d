import { DAY, SECOND } from '@/domain/time';

// Hermes caches 32 spans of time up to 2037, and joins dates within 19 days. In rising order, these
// push out every span.
const EVICTING_DATES = Array.from({ length: 40 }, (_, step) => Date.UTC(2033, 0) + step * 40 * DAY);

let zoneReadAt = 0;

/**
 * `Date.now()`, with local time brought up to date. Hermes asks the system for the time zone only
 * when its cache misses, so after travel it would keep the old offset for weeks.
 */
export function deviceTime(): number {
  const now = Date.now();
  if (Math.abs(now - zoneReadAt) >= SECOND) {
    zoneReadAt = now;
    for (const date of EVICTING_DATES) new Date(date).getTimezoneOffset();
  }
  return now;
}
