import { router, useNavigation } from 'expo-router';

interface Screens {
  navigate(screen: 'round'): void;
  push(screen: 'item/[id]', params: { id: string }): void;
  /** Draws a screen out of sight. The next move to it uses that drawing. */
  preload(screen: 'round' | 'progress'): void;
  preload(screen: 'item/[id]', params: { id: string }): void;
}

/** Moves by a screen's name, where speed counts: `router` parses a path, and draws the root again. */
export const useScreens = (): Screens => useNavigation<Screens>();

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
