const ODD_MULTIPLIER = 0x9e3779b1;

/** From 0 to under 1, the same on every device, and unrelated from one day or item to the next. */
export function dailyRank(itemId: string, day: number): number {
  const text = `${day} ${itemId}`;
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), ODD_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return (Math.imul(hash, ODD_MULTIPLIER) >>> 0) / 2 ** 32;
}
