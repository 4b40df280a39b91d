import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { signIn } from './support/signInFlow';
import { createStorage } from './support/storage';
import { TestServer } from './support/testServer';

const server = new TestServer();
afterAll(async () => {
  await server.stop();
  await server.storage.remove();
});

it("makes PGlite's database from the build's dump, also after a start that failed to", async () => {
  server.storage = await createStorage('PGlite');
  const { dataDir } = server.storage;
  const [whole, torn] = ['whole.tar.gz', 'torn.tar.gz'].map((name) => path.join(dataDir, name));
  await promisify(execFile)(process.execPath, ['scripts/build/emptyDatabase.mjs', whole]);
  await writeFile(torn, (await readFile(whole)).subarray(0, 100_000));

  await expect(server.start({ emptyDatabaseFile: torn })).rejects.toThrow();
  expect(await readdir(dataDir)).not.toContain('database');

  await server.start({ emptyDatabaseFile: whole });
  const { api } = await signIn(server);
  expect(await api.recordPurchase('monthly')).toMatchObject({ active: true });
  expect(await readdir(dataDir)).not.toContain('database.new');
});
