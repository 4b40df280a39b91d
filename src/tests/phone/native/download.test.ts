// React Native's own XMLHttpRequest and axios, over a stand-in for the native networking module.
import { DeviceEventEmitter, Platform } from 'react-native';

import { SECOND } from '@/domain/time';

const mockNetwork = { requestId: 0, aborted: [] as number[] };
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (event, listener) =>
      require('react-native').DeviceEventEmitter.addListener(event, listener),
    sendRequest: (...args) =>
      args.find((arg) => typeof arg === 'function')(++mockNetwork.requestId),
    abortRequest: (id) => mockNetwork.aborted.push(id),
  },
}));
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const { createHttpBackend } = require('@/infrastructure/http/httpBackend');

const QUARTER = '猫a'.repeat(25);
const DECK = { id: 'n5-vocab', version: 1, sizeBytes: 400 };
const emit = (event: string, ...args: unknown[]) =>
  DeviceEventEmitter.emit(event, [mockNetwork.requestId, ...args]);

async function startDownload() {
  jest.useFakeTimers();
  const shares: number[] = [];
  const outcome = createHttpBackend('https://study.example')
    .as('token')
    .getDeckFile(DECK, (share) => shares.push(share))
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(SECOND);
  emit('didReceiveNetworkResponse', 200, {}, 'https://study.example');
  return { shares, outcome };
}

async function receiveQuarter(count: number): Promise<void> {
  // NetworkingModule.kt reads its count once, before the first chunk.
  emit('didReceiveNetworkIncrementalData', QUARTER, Platform.OS === 'ios' ? count * 100 : -1, -1);
  await jest.advanceTimersByTimeAsync(14 * SECOND);
}

it('moves the meter, and lets a slow download finish', async () => {
  const { shares, outcome } = await startDownload();
  for (const count of [1, 2, 3, 4]) await receiveQuarter(count);
  expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
  emit('didCompleteNetworkResponse', '', false);
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(await outcome).toBe(QUARTER.repeat(4));
});

it('gives up a download that has been silent for 15 seconds', async () => {
  const { outcome } = await startDownload();
  await receiveQuarter(1);
  expect(mockNetwork.aborted).toEqual([]);
  await jest.advanceTimersByTimeAsync(2 * SECOND);
  expect(await outcome).toMatchObject({ failure: 'unreachable' });
  expect(mockNetwork.aborted).toEqual([mockNetwork.requestId]);
});
