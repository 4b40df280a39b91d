import { HttpError } from '../http/HttpError';
import type { PublishedDeck } from './deckStore';

const MAX_IDS_SHOWN = 10;

const conflict = (cause: string): HttpError => new HttpError(409, cause);

/** Why `deck` cannot follow the published version, if it cannot. */
export function versionConflict(deck: PublishedDeck, latest?: PublishedDeck): string | undefined {
  if (!latest || deck.contentHash === latest.contentHash) return undefined;
  if (deck.version < latest.version) {
    return `${deck.id} version ${deck.version} is older than the published version ${latest.version}.`;
  }
  if (deck.version === latest.version) {
    return `${deck.id} version ${deck.version} is already published with other content. Raise its version.`;
  }
  if (deck.level !== latest.level || deck.kind !== latest.kind) {
    return `${deck.id} is published as ${latest.level} ${latest.kind}, and cannot change level or kind.`;
  }
  return undefined;
}

function uniqueItemIds(decks: Iterable<PublishedDeck>): Map<string, string> {
  const deckIdByItem = new Map<string, string>();
  for (const { id, itemIds } of decks) {
    for (const itemId of itemIds) {
      const other = deckIdByItem.get(itemId);
      if (other === id) throw conflict(`Item ${itemId} is in ${id} twice.`);
      if (other) throw conflict(`Item ${itemId} is in two decks: ${other} and ${id}.`);
      deckIdByItem.set(itemId, id);
    }
  }
  return deckIdByItem;
}

/** The sent decks that are not published yet. Throws a 409 if they cannot all be. */
export function decksToAdd<Sent extends PublishedDeck>(
  published: PublishedDeck[],
  sent: Sent[],
  allowRemovals: boolean,
): Sent[] {
  const latest = new Map(published.map((deck) => [deck.id, deck]));
  const sentIds = new Set<string>();
  for (const deck of sent) {
    if (sentIds.has(deck.id)) throw conflict(`${deck.id} was sent twice.`);
    sentIds.add(deck.id);
    const cause = versionConflict(deck, latest.get(deck.id));
    if (cause) throw conflict(cause);
  }

  const remaining = uniqueItemIds([...published.filter(({ id }) => !sentIds.has(id)), ...sent]);
  const removed = published.flatMap(({ itemIds }) => itemIds).filter((id) => !remaining.has(id));
  if (removed.length && !allowRemovals) {
    const shown = removed.slice(0, MAX_IDS_SHOWN).join(', ');
    const rest =
      removed.length > MAX_IDS_SHOWN ? ` and ${removed.length - MAX_IDS_SHOWN} more` : '';
    throw conflict(`This would remove ${shown}${rest}. Allow removals to publish it.`);
  }
  return sent.filter((deck) => deck.contentHash !== latest.get(deck.id)?.contentHash);
}
