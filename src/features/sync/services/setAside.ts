import { groupBy } from '@/domain/collections';
import type { Clock } from '@/domain/ports/platform';
import { HOUR } from '@/domain/time';

export type RecordKind = 'answers' | 'settings' | 'bookmarks';

export interface Refused {
  kind: RecordKind;
  reason: string;
  count: number;
}

/** A refusal can end, as when a deck is published again after a restore. */
const OFFERED_AGAIN_AFTER = HOUR;

/** The records that the server has lately refused. They stay on the device, unsent. */
export class SetAside {
  private readonly refusals: Record<RecordKind, Map<string, { reason: string; at: number }>> = {
    answers: new Map(),
    settings: new Map(),
    bookmarks: new Map(),
  };

  constructor(private readonly clock: Clock) {}

  add(kind: RecordKind, key: string, reason: string): void {
    this.refusals[kind].set(key, { reason, at: this.clock.monotonic() });
  }

  /** Those of all the waiting records that may be offered now. */
  besides<Sent>(kind: RecordKind, waiting: Sent[], keyOf: (record: Sent) => string): Sent[] {
    const refusals = this.refusals[kind];
    const keys = new Set(waiting.map(keyOf));
    for (const [key, { at }] of refusals) {
      if (!keys.has(key) || this.clock.monotonic() - at >= OFFERED_AGAIN_AFTER)
        refusals.delete(key);
    }
    return waiting.filter((record) => !refusals.has(keyOf(record)));
  }

  clear(): void {
    for (const refusals of Object.values(this.refusals)) refusals.clear();
  }

  summary(): Refused[] {
    return Object.entries(this.refusals).flatMap(([kind, refusals]) =>
      [...groupBy(refusals.values(), ({ reason }) => reason)].map(([reason, { length }]) => ({
        kind: kind as RecordKind,
        reason,
        count: length,
      })),
    );
  }
}
