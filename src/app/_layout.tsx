import '../../global.css';

import { AppShell } from '@/features/shell/components/AppShell';
import { devicePlatform } from '@/infrastructure/devicePlatform';

export { CrashNotice as ErrorBoundary } from '@/features/shell/components/CrashNotice';

export default function RootLayout() {
  return <AppShell platform={devicePlatform} />;
}
