import type { Locator } from '@playwright/test';

import type { Device } from './device';

const STEPS = 6;
const FAR = 170;

/** High on the card, clear of its buttons. */
async function grip({ page }: Device): Promise<{ x: number; y: number }> {
  const box = (await page.getByTestId('card').boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + 24 };
}

export async function drag(device: Device, across: number, down = 0): Promise<void> {
  const { x, y } = await grip(device);
  const { mouse } = device.page;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + across, y + down, { steps: STEPS });
  await mouse.up();
}

export const swipeRight = (device: Device) => device.answer(() => drag(device, FAR));
export const swipeLeft = (device: Device) => device.answer(() => drag(device, -FAR));

export async function tapCard(device: Device): Promise<void> {
  const { x, y } = await grip(device);
  await device.page.mouse.click(x, y);
}

/** Each event carries its own time, so the speed is the same on any machine. */
export async function touchDrag(device: Device, across: number, ms: number): Promise<void> {
  const { x, y } = await grip(device);
  const browser = await device.page.context().newCDPSession(device.page);
  const began = Date.now();
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', share: number) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + across * share, y }],
      timestamp: (began + ms * share) / 1000,
    });
  await send('touchStart', 0);
  for (let step = 1; step <= STEPS; step++) await send('touchMove', step / STEPS);
  await send('touchEnd', 1);
}

/** Taps one spot, whatever comes to lie under it. As above, each event carries its own time. */
export async function tapRepeatedly(
  device: Device,
  target: Locator,
  taps: number,
  gapMs: number,
): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  await device.pause();
  const box = (await target.boundingBox())!;
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const browser = await device.page.context().newCDPSession(device.page);
  const began = Date.now();
  for (let tap = 0; tap < taps; tap++) {
    const click = {
      ...spot,
      button: 'left',
      clickCount: 1,
      timestamp: (began + tap * gapMs) / 1000,
    } as const;
    await browser.send('Input.dispatchMouseEvent', { ...click, type: 'mousePressed' });
    await browser.send('Input.dispatchMouseEvent', { ...click, type: 'mouseReleased' });
    await device.page.waitForTimeout(gapMs);
  }
}

export const doubleTap = (device: Device, target: Locator, gapMs = 200) =>
  tapRepeatedly(device, target, 2, gapMs);
