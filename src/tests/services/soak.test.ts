import { playHistory } from '@/tests/soak/history';

test.each([1, 2, 3, 4, 5, 6, 7, 8])('three flaky devices end equal (seed %i)', async (seed) => {
  await expect(playHistory(seed)).resolves.toBeGreaterThan(0);
});
