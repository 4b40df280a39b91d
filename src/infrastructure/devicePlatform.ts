import { randomUUID } from 'expo-crypto';

import type { AppPlatform } from '@/domain/ports/platform';

import { sessionVault } from './account/sessionVault';
import { hostedSignInPage } from './account/signInPage';
import { localBilling } from './billing/localBilling';
import { createHttpBackend } from './http/httpBackend';
import { onDeviceEvent } from './network/deviceEvents';
import { serverOrigin } from './network/serverOrigin';
import { deviceNotifier } from './notifications/deviceNotifier';
import { deviceTime } from './runtime/deviceTime';
import { deviceSpeaker } from './speech/deviceSpeaker';
import { claimStorage } from './storage/claimStorage';
import { deckFiles } from './storage/deckFiles';
import { deviceStore } from './storage/deviceStore';
import { openLearnerArchive, storedUserIds } from './storage/learnerArchive';
import { deviceWidgets } from './widgets/deviceWidgets';

async function deviceId(): Promise<string> {
  const [stored] = await deviceStore.read(['deviceId']);
  if (stored) return stored;
  // It only tells one learner's devices apart, and every log carries it, so it is short.
  const id = randomUUID().slice(0, 8);
  await deviceStore.write([['deviceId', id]]);
  return id;
}

export const devicePlatform: AppPlatform = {
  backend: createHttpBackend(serverOrigin),
  billingFor: localBilling,
  archiveFor: (userId) => openLearnerArchive(deviceStore, userId),
  storedUserIds: () => storedUserIds(deviceStore),
  claimStorage,
  deckFiles,
  vault: sessionVault,
  signInPage: hostedSignInPage(serverOrigin),
  notifier: deviceNotifier,
  widgets: deviceWidgets,
  speaker: deviceSpeaker,
  clock: { now: deviceTime, monotonic: () => performance.now() },
  newId: randomUUID,
  deviceId,
  onDeviceEvent,
};
