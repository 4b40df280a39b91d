import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { shadows } from '@/theme/sizes';

import { Copy } from './Copy';
import { View } from './primitives';

const SHOWN_MS = 5000;
/** Low, since the word is at the top of a screen, but clear of the tab bar and a round's buttons. */
const ABOVE_BUTTONS = 80;

const useMessage = create<string | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  useMessage.setState(message, true);
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(() => useMessage.setState(null, true), SHOWN_MS);
}

export function ToastOutlet() {
  const message = useMessage();
  const { bottom } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 bottom-0 items-center"
      style={{ paddingBottom: bottom + ABOVE_BUTTONS }}
    >
      <View
        role="alert"
        className="rounded-xl border border-amber bg-amber-tint px-4 py-3"
        style={shadows.raised}
      >
        <Copy variant="label" tone="amber">
          {message}
        </Copy>
      </View>
    </View>
  );
}
