import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { shadows } from '@/theme/sizes';

import { Copy } from './Copy';
import { View } from './primitives';

const SHOWN_MS = 5000;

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
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: top + 60 }}>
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
