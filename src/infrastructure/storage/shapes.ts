// Written by hand, since start-up reads everything that these check and loads no schema library.
import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { LEVELS } from '@/domain/content/levels';
import { DEFAULT_WEIGHTS } from '@/domain/scheduling/memoryModel';
import { NEW_PROFILE } from '@/domain/study/learnerData';

type Check = (value: unknown) => boolean;
type Checks = Record<string, Check>;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
export const isText: Check = (value) => typeof value === 'string';
const isFlag: Check = (value) => typeof value === 'boolean';
const isNumber: Check = Number.isFinite;
const isDate: Check = (value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && isNumber(Date.parse(value));
const isLevel: Check = (value) => LEVELS.some((level) => level === value);

const orNone =
  (check: Check): Check =>
  (value) =>
    value === null || value === undefined || check(value);
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const valuesOf =
  (check: Check): Check =>
  (value) =>
    isObject(value) && Object.values(value).every(check);

function shaped(fields: Checks): Check {
  const checks = Object.entries(fields);
  return (value) => isObject(value) && checks.every(([name, check]) => check(value[name]));
}

/** So a new field needs a check of its own only when its default does not show its kind. */
function likeDefaults(defaults: object): Checks {
  const kindOf = (value: unknown): Check => {
    if (value === null) return (stored) => stored === null || typeof stored !== 'object';
    if (Array.isArray(value)) return listOf(isText);
    return isObject(value) ? isObject : (stored) => typeof stored === typeof value;
  };
  return Object.fromEntries(Object.entries(defaults).map(([name, value]) => [name, kindOf(value)]));
}

export const isDay = shaped({
  date: isDate,
  reviews: isNumber,
  recallTests: isNumber,
  recalled: isNumber,
});

export const isBookmark = shaped({
  itemId: isText,
  createdAt: isNumber,
  updatedAt: isNumber,
  deleted: isFlag,
});

export const isShelfEntry = shaped({
  latest: shaped({
    id: isText,
    level: isLevel,
    kind: isText,
    version: isNumber,
    itemCount: isNumber,
    sizeBytes: isNumber,
  }),
  itemIds: listOf(isText),
  installed: orNone(shaped({ version: isNumber, localPath: isText })),
});

export const SETTING_CHECKS: Checks = {
  ...likeDefaults(DEFAULT_SETTINGS),
  activeLevels: listOf(isLevel),
  examDate: orNone(isDate),
};

const isCursor = orNone((value) => typeof value === 'string' && /^\d{1,15}$/.test(value));
const isWeights: Check = (value) =>
  listOf(isNumber)(value) && (value as []).length === DEFAULT_WEIGHTS.length;
const isBeforeAndAfter = shaped({ before: isNumber, after: isNumber });

export const PROFILE_CHECKS: Checks = {
  ...likeDefaults(NEW_PROFILE),
  settingsChangedAt: valuesOf(isNumber),
  tuning: shaped({
    weights: orNone(isWeights),
    fittedAt: orNone(isNumber),
    change: orNone(shaped({ mastered: isBeforeAndAfter, intervalDays: isBeforeAndAfter })),
  }),
  entitlement: orNone(
    shaped({ active: isFlag, productId: isText, expiresAt: isNumber, renews: isFlag }),
  ),
  clockCheck: orNone(shaped({ at: isNumber, offset: isNumber })),
  mark: orNone(isText),
  cursor: isCursor,
  historyCursor: isCursor,
  lastSyncAt: orNone(isNumber),
};

/** The fields of `stored` that pass their checks. */
export const soundFields = (
  stored: Record<string, unknown>,
  checks: Checks,
): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(stored).filter(([name, value]) => checks[name]?.(value) ?? true),
  );
