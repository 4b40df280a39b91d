import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { resolveConfig } from '../config/config';
import { readEnvironment } from '../config/environment';
import { newEmail } from './support/fixtures';
import { call } from './support/requests';
import { signIn, SignInFlow } from './support/signInFlow';
import { ANY_DATABASE, hasPostgres, runSql } from './support/storage';
import { useServer } from './support/testServer';

const PUBLIC_URL = 'https://study.example.com';

describe('the environment', () => {
  const production = {
    NODE_ENV: 'production',
    DATABASE_URL: 'postgres://db.example.com/jlpt',
    SMTP_URL: 'smtps://mail.example.com',
    PUBLIC_URL: `${PUBLIC_URL}/`,
  };
  const configOf = (env: Record<string, string>) => resolveConfig(readEnvironment(env));

  it('needs nothing, and reads an empty value as none', () => {
    const config = configOf({ PORT: '', DATABASE_URL: ' ' });
    expect(config).toMatchObject({ host: '127.0.0.1', port: 4280, localStorePurchases: true });
    expect(config.databaseUrl).toBeUndefined();
    expect(path.relative(process.cwd(), config.dataDir)).toMatch(/^\.\..*jlpt-flashcard/);
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'study.example.com'],
    ['PUBLIC_URL', 'https://example.com/study'],
    ['SMTP_URL', 'https://mail.example.com'],
    ['DATABASE_URL', 'mysql://db.example.com'],
    ['EDITOR_TOKEN', 'short'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['DECKS_DIR', 'package.json'],
    ['WEB_DIR', 'package.json'],
    ['LOCAL_STORE_PURCHASES', 'perhaps'],
    ['CODES_PER_EMAIL_PER_HOUR', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => configOf({ [name]: value })).toThrow(new RegExp(`^${name}: `));
  });

  it.each([
    ['DATABASE_URL', ''],
    ['SMTP_URL', ''],
    ['PUBLIC_URL', ''],
    ['PUBLIC_URL', 'http://study.example.com'],
  ])('is unfit for production with %s=%s', (name, value) => {
    expect(() => configOf({ ...production, [name]: value })).toThrow(new RegExp(`needs .*${name}`));
  });

  it('takes any DATA_DIR in production, which does not use it', () => {
    expect(configOf({ ...production, DATA_DIR: __filename }).dataDir).toBe(__filename);
  });

  it('gives purchases away in production only when told to', () => {
    expect(configOf(production)).toMatchObject({
      localStorePurchases: false,
      publicUrl: PUBLIC_URL,
    });
    expect(configOf({ ...production, LOCAL_STORE_PURCHASES: 'true' }).localStorePurchases).toBe(
      true,
    );
  });
});

describe('with a mail server', () => {
  const inbox = new Map<string, string>();
  let refusesMail = false;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_address, _session, done) => done(refusesMail ? new Error('Try later') : null),
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0]!.address, await text(stream));
      done();
    },
  });
  const server = useServer(ANY_DATABASE);
  server.codeFor = (email) => /code is (\d{6})/.exec(inbox.get(email)!)![1]!;

  beforeAll(async () => {
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    await server.start({
      production: hasPostgres,
      publicUrl: PUBLIC_URL,
      smtpUrl: `smtp://jlpt:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    });
  });
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

  it('mails the code, and neither prints nor saves it', async () => {
    const { user } = await signIn(server);
    expect(inbox.get(user.email)).toContain('From: JLPT Flashcard <no-reply@study.example.com>');
    expect(server.printed).toBe('');
    expect(existsSync(path.join(server.storage.dataDir, 'outbox'))).toBe(false);
  });

  it('says when mail fails, and does not count it against the address', async () => {
    const [flow, email] = [new SignInFlow(server), newEmail()];
    refusesMail = true;
    const pages = [];
    for (let time = 0; time < 5; time++) pages.push(await flow.sendCode(email));
    refusesMail = false;
    expect(pages[4]).toMatchObject({
      status: 503,
      text: expect.stringContaining('could not send'),
    });
    expect((await flow.sendCode(email)).status).toBe(200);
  });

  (hasPostgres ? describe : describe.skip)('in production', () => {
    it('returns to the public address and not to loopback', async () => {
      const open = (origin: string) => new SignInFlow(server, `${origin}/signed-in`).open();
      expect((await open(PUBLIC_URL)).headers.get('strict-transport-security')).toContain(
        'max-age',
      );
      expect([(await open(PUBLIC_URL)).status, (await open(server.url)).status]).toEqual([
        200, 400,
      ]);
    });

    it('refuses free purchases, and links to the public address', async () => {
      const { api } = await signIn(server);
      await expect(api.recordPurchase('monthly')).rejects.toThrow('turned off');
      expect(await api.createManageLink()).toContain(`${PUBLIC_URL}/billing/manage?token=`);
    });

    it('is unhealthy while the database is away, and recovers by itself', async () => {
      const { api } = await signIn(server);
      const name = new URL(server.storage.databaseUrl!).pathname.slice(1);
      await runSql(`alter database ${name} allow_connections false`);
      await runSql(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
      expect((await call(server, 'GET /health')).status).toBe(503);
      await expect(api.getChanges(null)).rejects.toMatchObject({ failure: 'unreachable' });

      await runSql(`alter database ${name} allow_connections true`);
      await expect(api.getChanges(null)).resolves.toMatchObject({ more: false });
    });
  });
});
