import '../../global.css';

import { devicePlatform } from '@/infrastructure/devicePlatform';
import { AppShell } from '@/shell/AppShell';

export { CrashNotice as ErrorBoundary } from '@/shell/CrashNotice';

export default function RootLayout() {
  return <AppShell platform={devicePlatform} />;
}
