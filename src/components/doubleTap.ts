/** Past a slow double tap, and short of two deliberate answers in a second. */
const DOUBLE_TAP_MS = 350;
/** How far a finger strays between the two. */
const STRAY = 40;

/**
 * Tells the second half of a double tap, which would land on whatever the first put there. Times
 * are the events' own, so a busy device judges as an idle one does.
 */
function secondPresses<Place>(isSamePlace: (one: Place, other: Place) => boolean) {
  let first: { place: Place; at: number } | undefined;
  return (place: Place, at: number): boolean => {
    if (first && Math.abs(at - first.at) < DOUBLE_TAP_MS && isSamePlace(first.place, place))
      return true;
    first = { place, at };
    return false;
  };
}

export const isSecondTap = secondPresses<{ pageX: number; pageY: number }>(
  (one, other) => Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) < STRAY,
);

export const isSecondKeyPress = secondPresses<string>(Object.is);
