import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`, and only the real one changes the time zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const original = env.TZ;

export function setTimeZone(zone: string): void {
  env.TZ = zone;
}

afterAll(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});
