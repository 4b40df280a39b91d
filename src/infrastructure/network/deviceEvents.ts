import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvent } from '@/domain/ports/platform';

import { serverOrigin } from './serverOrigin';

// By default it probes a Google address. The sync itself finds out whether our server answers.
NetInfo.configure({
  reachabilityUrl: `${serverOrigin}/api/health`,
  reachabilityShouldRun: () => false,
});

export function onDeviceEvent(listener: (event: DeviceEvent) => void): () => void {
  let wasOffline = false;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasOffline) listener('reconnected');
    wasOffline = isConnected === false;
  });
  const appState = AppState.addEventListener('change', (state) =>
    listener(state === 'active' ? 'foreground' : state === 'inactive' ? 'covered' : 'background'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
