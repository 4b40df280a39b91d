import type { Settings } from '@/domain/account/settings';
import type { Clock } from '@/domain/ports/platform';
import type { Hint, Profile } from '@/domain/study/learnerData';
import { editSettings } from '@/domain/sync/timedSettings';
import type { Learner } from '@/state/learner';

export type DevicePreferences = Pick<Profile, 'showsFurigana' | 'seenFitAt'>;

export class SettingsEditor {
  constructor(
    private readonly learner: Learner,
    private readonly clock: Clock,
    private readonly onEdit: () => void,
  ) {}

  async change(change: (settings: Settings) => Partial<Settings>): Promise<void> {
    await this.learner.update(({ profile }) => {
      const edited = editSettings(profile, change(profile.settings), this.clock.now());
      return { profile: { ...profile, ...edited, settingsUnsent: true } };
    });
    this.onEdit();
  }

  /** These stay on this device. */
  remember(preferences: Partial<DevicePreferences>): Promise<void> {
    return this.learner.updateProfile(preferences);
  }

  markSeen(hint: Hint): Promise<void> {
    return this.learner.update(({ profile }) => ({
      profile: { ...profile, seenHints: [...new Set([...profile.seenHints, hint])] },
    }));
  }
}
