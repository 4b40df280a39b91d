import {
  CARD_PHASES,
  type CardState,
  type Rating,
  RATINGS,
  type ReviewLog,
} from '@/domain/scheduling/records';
import { parseJson } from '@/infrastructure/parseJson';

/** Null when the text is missing, damaged, or not a list. */
export function parseList<Row>(text: string | null | undefined): Row[] | null {
  const rows = parseJson(text);
  return Array.isArray(rows) ? rows : null;
}

type CardRow = [string, number, number, number, number, number, number, number, number, 1?];

export function encodeCards(cards: readonly CardState[]): string {
  return JSON.stringify(
    cards.map((card): CardRow => [
      card.itemId,
      card.stability,
      card.difficulty,
      card.reps,
      card.lapses,
      CARD_PHASES.indexOf(card.state),
      card.firstReview,
      card.lastReview,
      card.due,
      ...(card.checked ? ([1] as const) : ([] as const)),
    ]),
  );
}

const isCardCell = (cell: unknown, column: number): boolean =>
  typeof cell === (column ? 'number' : 'string');

/** Null when any card is damaged. Checked by hand, since start-up reads every card. */
export function decodeCards(text: string | null | undefined): CardState[] | null {
  const rows = parseList<CardRow>(text);
  if (!rows) return null;
  const cards: CardState[] = [];
  for (const row of rows) {
    if (!Array.isArray(row) || !row.every(isCardCell)) return null;
    const {
      0: itemId,
      1: stability,
      2: difficulty,
      3: reps,
      4: lapses,
      6: firstReview,
      7: lastReview,
      8: due,
    } = row;
    const state = CARD_PHASES[row[5]];
    if (
      !state ||
      !(
        stability >= 0.1 &&
        difficulty >= 1 &&
        reps >= 1 &&
        lapses >= 0 &&
        due > lastReview &&
        lastReview >= firstReview
      )
    )
      return null;
    const card: CardState = {
      itemId,
      stability,
      difficulty,
      reps,
      lapses,
      state,
      firstReview,
      lastReview,
      due,
      updatedAt: lastReview,
    };
    if (row[9]) card.checked = true;
    cards.push(card);
  }
  return cards;
}

export function encodeLog(log: ReviewLog): string {
  return [
    log.id,
    log.itemId,
    log.rating,
    log.responseMs,
    Number(log.flipped),
    log.reviewedAt,
    log.utcOffsetMin,
    log.deviceId,
    ...(log.checked ? [1] : []),
  ].join(' ');
}

const isWholeNumber = (text = ''): boolean => /^-?\d{1,15}$/.test(text);

/** Leaves out lines that are damaged. */
export function decodeLogs(lines: readonly (string | null | undefined)[]): ReviewLog[] {
  return lines.flatMap((line) => {
    const [id, itemId, rating, responseMs, flipped, reviewedAt, utcOffsetMin, deviceId, checked] =
      String(line).split(' ');
    if (!id || !itemId || !deviceId || !RATINGS.includes(Number(rating) as Rating)) return [];
    if (![responseMs, reviewedAt, utcOffsetMin].every(isWholeNumber)) return [];
    return {
      id,
      itemId,
      rating: Number(rating) as Rating,
      responseMs: Number(responseMs),
      flipped: flipped === '1',
      reviewedAt: Number(reviewedAt),
      utcOffsetMin: Number(utcOffsetMin),
      deviceId,
      ...(checked && { checked: true }),
    };
  });
}
