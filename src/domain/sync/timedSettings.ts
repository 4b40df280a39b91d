import {
  DEFAULT_SETTINGS,
  SETTING_NAMES,
  type SettingName,
  type Settings,
} from '@/domain/account/settings';

import type { SettingsReply, SettingsUpload } from './api';
import { believableTime, editStamp } from './lastWrite';

/** When each setting was last changed. One that is not here has never been. */
export type SettingTimes = Partial<Record<SettingName, number>>;

export interface TimedSettings {
  settings: Settings;
  settingsChangedAt: SettingTimes;
}

const namesIn = (values: Partial<Record<SettingName, unknown>>): SettingName[] =>
  SETTING_NAMES.filter((name) => values[name] !== undefined);

function byName<Value>(names: SettingName[], valueOf: (name: SettingName) => Value) {
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
}

/** `base`, with the value and the time of each setting in `times`. */
function withChanges(
  base: TimedSettings,
  values: Partial<Settings>,
  times: SettingTimes,
): TimedSettings {
  const updatedAt = Math.max(base.settings.updatedAt, ...Object.values(times));
  return {
    settings: { ...base.settings, ...byName(namesIn(times), (name) => values[name]), updatedAt },
    settingsChangedAt: { ...base.settingsChangedAt, ...times },
  };
}

/** A missing setting takes its default. Without times, all date from the copy's `updatedAt`. */
export function storedSettings(
  stored: Partial<Settings>,
  times?: SettingTimes | null,
): TimedSettings {
  const settings = { ...DEFAULT_SETTINGS, ...stored };
  const { updatedAt } = settings;
  const settingsChangedAt = times ?? byName(updatedAt ? namesIn(stored) : [], () => updatedAt);
  return { settings, settingsChangedAt };
}

export function editSettings(
  local: TimedSettings,
  change: Partial<Settings>,
  now: number,
): TimedSettings {
  const timeOf = (name: SettingName) => editStamp(local.settingsChangedAt[name], now);
  return withChanges(local, change, byName(namesIn(change), timeOf));
}

/** Every setting that was ever changed, so that any upload can be repeated or lost. */
export function uploadOf({ settings, settingsChangedAt }: TimedSettings): SettingsUpload {
  return {
    ...byName(namesIn(settingsChangedAt), (name) => settings[name]),
    updatedAt: settings.updatedAt,
    changedAt: settingsChangedAt,
  };
}

/** What the server keeps of an upload. It is `stored` itself when nothing in the upload wins. */
export function takeSettings(
  stored: TimedSettings,
  sent: SettingsUpload,
  now: number,
): TimedSettings {
  const { settings, settingsChangedAt } = stored;
  const { changedAt } = sent;
  if (changedAt) {
    const timeOf = (name: SettingName) => believableTime(changedAt[name] ?? sent.updatedAt, now);
    const later = namesIn(sent).filter((name) => timeOf(name) > (settingsChangedAt[name] ?? 0));
    return later.length ? withChanges(stored, sent, byName(later, timeOf)) : stored;
  }

  // A copy with one time for all: only what differs can have been changed.
  const updatedAt = believableTime(sent.updatedAt, now);
  if (updatedAt <= settings.updatedAt) return stored;
  const changed = namesIn(sent).filter(
    (name) => JSON.stringify(sent[name]) !== JSON.stringify(settings[name]),
  );
  const times = byName(changed, () => updatedAt);
  return withChanges({ settings: { ...settings, updatedAt }, settingsChangedAt }, sent, times);
}

export function replyTo(sent: SettingsUpload, kept: TimedSettings): SettingsReply {
  return sent.changedAt ? { ...kept.settings, changedAt: kept.settingsChangedAt } : kept.settings;
}

/** The changes on a device apart from those in an upload that has been answered. */
export function timesBesides(local: SettingTimes, answered: SettingTimes): SettingTimes {
  const rest = namesIn(local).filter((name) => local[name] !== answered[name]);
  return byName(rest, (name) => local[name]);
}

/**
 * The server's settings under the device's later changes. Those are unsent, or the server has lost
 * them in a restore.
 */
export function withServerSettings(
  local: TimedSettings,
  server: TimedSettings,
): TimedSettings & { settingsUnsent: boolean } {
  const timeOf = (name: SettingName) => local.settingsChangedAt[name] ?? 0;
  const later = SETTING_NAMES.filter(
    (name) => timeOf(name) > (server.settingsChangedAt[name] ?? 0),
  );
  const merged = withChanges(server, local.settings, byName(later, timeOf));
  return { ...merged, settingsUnsent: later.length > 0 };
}
