import { readingOf, type TaughtItem, writtenForm } from '@/domain/content/items';

import { describePlace, type Fault, faultAt } from './faults';
import type { FindEntry } from './references';
import { proseCauses } from './rowRules';
import type { Row } from './sheet';

function link(item: TaughtItem, other: TaughtItem, difference: string): void {
  const { id, level, meaning } = other;
  const [name, reading] = [writtenForm(other), readingOf(other)];
  (item.compare ??= []).push({ id, level, name, reading, meaning, difference });
}

/** Puts each row's difference on both of its items. */
export function addComparisons(rows: readonly Row[], find: FindEntry): Fault[] {
  const seen = new Map<string, Row>();

  function* add(row: Row): Generator<string> {
    const [first, second] = [
      ['id', 'item'],
      ['otherid', 'other'],
    ].map(([idColumn = '', nameColumn = '']) => {
      const [id, name] = [row.cell(idColumn), row.cell(nameColumn)];
      return id || name ? find(id, name) : `no ${nameColumn}`;
    });
    if (typeof first !== 'object' || typeof second !== 'object') {
      return yield* [first, second].filter((found) => typeof found === 'string');
    }
    const [item, other, difference] = [first.item, second.item, row.cell('difference')];
    if (item.kind === 'kana' || other.kind !== item.kind) {
      return yield 'compare a word with a word, and a pattern with a pattern';
    }
    if (item === other) return yield 'an item is compared with itself';
    if (!difference) return yield 'no difference';
    yield* proseCauses('difference', difference);

    const pair = [item.id, other.id].sort().join(' ');
    const earlier = seen.get(pair);
    if (earlier) return yield `these two are already compared at ${describePlace(earlier)}`;
    seen.set(pair, row);
    link(item, other, difference);
    link(other, item, difference);
  }

  return rows.flatMap((row) => [...add(row)].map((cause) => faultAt(row, cause)));
}
