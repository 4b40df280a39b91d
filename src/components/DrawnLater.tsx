import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the rest of the screen has shown. */
export function DrawnLater({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
