import type { NotificationPermission, Notifier } from '@/domain/ports/notifier';

export type NotifierCall = `schedule ${number}` | 'cancelToday' | 'cancelAll' | 'requestPermission';

/** A Notifier that only remembers what it was asked to do. */
export class RecordingNotifier implements Notifier {
  readonly calls: NotifierCall[] = [];
  /** What the learner says to the system's prompt, which shows only while undetermined. */
  answer: 'granted' | 'denied' = 'granted';

  constructor(public permission: NotificationPermission = 'undetermined') {}

  async schedule(hour: number) {
    this.calls.push(`schedule ${hour}`);
  }

  async cancelToday() {
    this.calls.push('cancelToday');
  }

  async cancelAll() {
    this.calls.push('cancelAll');
  }

  async permissionState() {
    return this.permission;
  }

  async requestPermission() {
    this.calls.push('requestPermission');
    if (this.permission === 'undetermined') this.permission = this.answer;
    return this.permission;
  }
}
