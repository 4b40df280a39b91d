import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { editSettings, storedSettings, takeSettings, uploadOf } from '@/domain/sync/timedSettings';

const NOW = 1_000_000;
const UNCHANGED = storedSettings({});

it('ends with the last change of each setting, however uploads are ordered or repeated', () => {
  const change = fc.record(
    { dailyNewLimit: fc.nat(50), reminderHour: fc.nat(23), romajiDefault: fc.boolean() },
    { requiredKeys: [] },
  );
  const edits = fc.array(
    fc.record({
      device: fc.nat(2),
      change,
      arrivals: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
    }),
  );
  fc.assert(
    fc.property(edits, (made) => {
      const devices = [UNCHANGED, UNCHANGED, UNCHANGED];
      const uploads = made.flatMap(({ device, change, arrivals }, index) => {
        devices[device] = editSettings(devices[device], change, index + 1);
        return arrivals.map((arrival) => ({ arrival, upload: uploadOf(devices[device]) }));
      });
      const { settings } = uploads
        .sort((a, b) => a.arrival - b.arrival)
        .reduce((stored, { upload }) => takeSettings(stored, upload, NOW), UNCHANGED);
      const expected = Object.assign({ ...DEFAULT_SETTINGS }, ...made.map(({ change }) => change));
      expect({ ...settings, updatedAt: 0 }).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('gives a setting that stored data lacks its default, which then loses to any change', () => {
  expect(storedSettings({ dailyNewLimit: 3, updatedAt: 9 })).toEqual({
    settings: { ...DEFAULT_SETTINGS, dailyNewLimit: 3, updatedAt: 9 },
    settingsChangedAt: { dailyNewLimit: 9 },
  });
});

it('lets an edit on a slow clock beat the value that it replaces', () => {
  const stored = editSettings(UNCHANGED, { dailyNewLimit: 3 }, NOW);
  const upload = uploadOf(editSettings(stored, { dailyNewLimit: 4 }, 1));
  expect(takeSettings(stored, upload, NOW).settings.dailyNewLimit).toBe(4);
});
