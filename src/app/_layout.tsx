import '../../global.css';

import { devicePlatform } from '@/infrastructure/devicePlatform';
import { useFreshRuntime } from '@/infrastructure/runtime/useFreshRuntime';
import { AppShell } from '@/shell/AppShell';

export { CrashNotice as ErrorBoundary } from '@/shell/CrashNotice';

export default function RootLayout() {
  return useFreshRuntime() ? <AppShell platform={devicePlatform} /> : null;
}
