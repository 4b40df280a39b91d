import type { NotificationPermission, Notifier } from '@/domain/ports/notifier';

type NotifierCall = `schedule ${number}` | 'cancelToday' | 'cancelAll' | 'requestPermission';

/** A Notifier that only remembers what it was asked to do. Its learner allows notifications. */
export class RecordingNotifier implements Notifier {
  readonly calls: NotifierCall[] = [];
  private permission: NotificationPermission = 'undetermined';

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
    this.permission = 'granted';
    return this.permission;
  }
}
