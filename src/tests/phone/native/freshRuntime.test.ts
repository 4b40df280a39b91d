import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { useFreshRuntime } from '@/infrastructure/runtime/useFreshRuntime';

jest.unmock('@/infrastructure/runtime/useFreshRuntime');
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('restarts the app for a second Activity on Android, which has lost its speech engine', () => {
  const first = renderHook(useFreshRuntime);
  first.rerender(undefined);
  expect(first.result.current).toBe(true);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  first.unmount();

  const restarts = Platform.OS === 'android';
  expect(renderHook(useFreshRuntime).result.current).toBe(!restarts);
  expect(reloadAppAsync).toHaveBeenCalledTimes(Number(restarts));
});
