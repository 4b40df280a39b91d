import { DAY, MINUTE } from '@/domain/time';
import { deviceTime } from '@/infrastructure/runtime/deviceTime';

/** As Hermes' DateCache does: the zone is read only for a date far from the 32 last used. */
function cacheOffsets(system: { offset: number }): void {
  let cache: { time: number; offset: number }[] = [];
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    const time = this.getTime();
    const hit = cache.find((entry) => Math.abs(entry.time - time) <= 19 * DAY);
    const entry = hit ?? { time, offset: system.offset };
    cache = [entry, ...cache.filter((other) => other !== entry)].slice(0, 32);
    return entry.offset;
  });
}

it('follows the phone from New York to Tokyo and back', () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 10) });
  const system = { offset: 300 };
  cacheOffsets(system);
  const offsetAt = (time: number) => new Date(time).getTimezoneOffset();
  expect(offsetAt(deviceTime())).toBe(300);

  for (const offset of [-540, 300]) {
    system.offset = offset;
    jest.advanceTimersByTime(MINUTE);
    expect(offsetAt(Date.now())).not.toBe(offset);
    expect(offsetAt(deviceTime())).toBe(offset);
  }
});
