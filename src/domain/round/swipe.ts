const COMMIT_SHARE = 0.28;
const FLICK_SPEED = 650;
const FLICK_DISTANCE = 36;

export interface Drag {
  x: number;
  y: number;
  /** Points a second. */
  speedX: number;
}

/** How far a card of this width is dragged to answer it without a flick. */
export function commitDistance(cardWidth: number): number {
  'worklet';
  return cardWidth * COMMIT_SHARE;
}

/** 1 for known, -1 for missed, 0 to spring back. Runs on the UI thread. */
export function swipeDirection({ x, y, speedX }: Drag, cardWidth: number): number {
  'worklet';
  const direction = Math.sign(x);
  const outwardSpeed = speedX * direction;
  if (Math.abs(y) > 2 * Math.abs(x) || outwardSpeed < -FLICK_SPEED) return 0;
  const isFlick = outwardSpeed > FLICK_SPEED && Math.abs(x) > FLICK_DISTANCE;
  return isFlick || Math.abs(x) >= commitDistance(cardWidth) ? direction : 0;
}
