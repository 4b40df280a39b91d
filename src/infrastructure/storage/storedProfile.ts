import { NEW_PROFILE, type Profile } from '@/domain/study/learnerData';
import { storedSettings } from '@/domain/sync/timedSettings';
import { parseJson } from '@/infrastructure/parseJson';

import { isObject, PROFILE_CHECKS, SETTING_CHECKS, soundFields } from './shapes';

/** A field or a setting that is missing or damaged takes its default, until a sync brings it. */
export function decodeProfile(text: string | null | undefined): Profile {
  const stored = parseJson(text);
  if (!isObject(stored)) return NEW_PROFILE;
  const fields: Partial<Profile> = soundFields(stored, PROFILE_CHECKS);
  const settings = soundFields(fields.settings ?? {}, SETTING_CHECKS);
  // A default must not be uploaded with the time of the value that it stands in for.
  const times = Object.entries(fields.settingsChangedAt ?? {}).filter(([name]) => name in settings);
  const timed = storedSettings(settings, fields.settingsChangedAt && Object.fromEntries(times));
  return { ...NEW_PROFILE, ...fields, ...timed };
}
