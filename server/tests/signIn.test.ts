import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY, MINUTE } from '@/domain/time';

import { deleteExpired } from '../database/deleteExpired';
import { newEmail, START } from './support/fixtures';
import { call } from './support/requests';
import { signIn, SignInFlow } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { dumpTables, tablesMentioning } from './support/tables';
import { useServer } from './support/testServer';

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe.each(DATABASES)('signing in on %s', (kind) => {
  const server = useServer(kind);
  const codeSent = async (returnTo?: string) => {
    const flow = new SignInFlow(server, returnTo);
    await flow.sendCode(newEmail());
    return { flow, code: server.codeFor(flow.email) };
  };

  describe('the return link', () => {
    it('leads to the app or the web build, with a code that is no token', async () => {
      const web = `${server.url}/signed-in`;
      for (const link of [
        'jlptflashcard://signed-in',
        web,
        web.replace('127.0.0.1', 'localhost'),
      ]) {
        const { flow, code } = await codeSent(link);
        const [target, returnCode] = (await flow.typeCode(code)).headers
          .get('location')!
          .split('?code=');
        expect(target).toBe(link);
        expect((await call(server, 'GET /decks', { token: returnCode })).status).toBe(401);
      }
    });

    it('leads nowhere else, at any step', async () => {
      const links = [
        'https://elsewhere.example/signed-in',
        `${server.url}@elsewhere.example/signed-in`,
        `${server.url}/signed-in/../other`,
        `${server.url}/signed-in?next=1`,
        'jlptflashcard://other',
        'javascript:alert(1)',
        '',
      ];
      const { flow: begun, code } = await codeSent();
      for (const link of links) {
        const flow = Object.assign(new SignInFlow(server, link), { attempt: begun.attempt });
        const pages = [
          await flow.open(),
          await flow.typeCode(code),
          await flow.sendCode(newEmail()),
        ];
        for (const { status, text } of pages) {
          expect([link, status, text.includes('<form')]).toEqual([link, 400, false]);
        }
      }
    });

    it('expires after two minutes', async () => {
      const body = await new SignInFlow(server).complete(newEmail());
      server.now += 2 * MINUTE;
      expect((await call(server, 'POST /auth/session', { body })).status).toBe(400);
    });

    it('opens one session when it is redeemed several times at once', async () => {
      const body = await new SignInFlow(server).complete(newEmail());
      const replies = await Promise.all(
        [1, 2, 3].map(() => call(server, 'POST /auth/session', { body })),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });
  });

  describe('the page', () => {
    it('has a content policy, is not cached, and keeps its opener', async () => {
      const { headers } = await new SignInFlow(server).sendCode(newEmail());
      expect(headers.get('content-security-policy')).toMatch(
        /^default-src 'none';.*frame-ancestors 'none'; form-action 'self' jlptflashcard:$/,
      );
      expect(headers.get('cache-control')).toBe('no-store');
      expect(headers.get('cross-origin-opener-policy')).toBeNull();
    });

    it.each(['', 'name', 'name@host', 'a@b.co, c@d.co', 'a@b.co\r\nBcc: c@d.co', 'a\0@b.co'])(
      'sends nothing to %j, and says so beside the field',
      async (email) => {
        const before = server.printed;
        const { status, text } = await new SignInFlow(server).sendCode(email);
        expect([status, server.printed]).toEqual([400, before]);
        expect(text).toMatch(/aria-describedby="error"[^<]*<p id="error"[^>]*>Enter an address/);
      },
    );

    it('keeps what was typed, escaped', async () => {
      const { text } = await new SignInFlow(server).sendCode('"><img src=x>');
      expect(text).toContain('value="&quot;&gt;&lt;img src=x&gt;"');
      expect(text).not.toContain('<img');
    });

    it('is the same whether or not the address has an account', async () => {
      const { user } = await signIn(server);
      const flow = new SignInFlow(server);
      const pageFor = async (email: string) => {
        const { status, text } = await flow.sendCode(email);
        return [status, text.replaceAll(email, '').replaceAll(flow.attempt, '')];
      };
      expect(await pageFor(user.email)).toEqual(await pageFor(newEmail()));
    });
  });

  describe('the code', () => {
    it('is printed, and saved in the outbox', async () => {
      const { flow, code } = await codeSent();
      const outbox = path.join(server.storage.dataDir, 'outbox');
      const names = await readdir(outbox);
      const mails = await Promise.all(
        names.map((name) => readFile(path.join(outbox, name), 'utf8')),
      );
      expect(code).toMatch(/^\d{6}$/);
      expect(mails.find((mail) => mail.includes(flow.email))).toContain(`code is ${code}`);
    });

    it('may be typed in full-width digits, with spaces, and works once', async () => {
      const { flow, code } = await codeSent();
      const wide = code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[Number(digit)]} `);
      expect((await flow.typeCode(wide)).status).toBe(303);
      expect((await flow.typeCode(code)).text).toContain('no longer works');
    });

    it('expires after ten minutes', async () => {
      const { flow, code } = await codeSent();
      server.now += 10 * MINUTE;
      expect((await flow.typeCode(code)).text).toContain('no longer works');
    });

    it('spends no try on a slip that is not six digits', async () => {
      const { flow, code } = await codeSent();
      expect((await flow.typeCode('123')).text).toContain('Enter the 6 digits');
      expect((await flow.typeCode(otherThan(code))).text).toContain('4 tries left');
      expect((await flow.typeCode(code)).status).toBe(303);
    });

    it('allows five guesses, even when they arrive together', async () => {
      const { flow, code } = await codeSent();
      const pages = await Promise.all(
        Array.from({ length: 12 }, () => flow.typeCode(otherThan(code))),
      );
      expect(pages.filter(({ text }) => text.includes('not right'))).toHaveLength(5);
      expect((await flow.typeCode(code)).status).toBe(400);
    });

    it('proves the address that it was sent to, whatever the form says', async () => {
      const { flow, code } = await codeSent();
      const sentTo = flow.email;
      flow.email = newEmail();
      const returnCode = (await flow.typeCode(code)).headers.get('location')!.split('=')[1];
      const body = { code: returnCode, verifier: flow.pkce.verifier, timezone: 'UTC' };
      expect((await call(server, 'POST /auth/session', { body })).body.user.email).toBe(sentTo);
    });

    it('is withdrawn by sending a new one', async () => {
      const { flow, code } = await codeSent();
      const earlier = Object.assign(new SignInFlow(server), {
        attempt: flow.attempt,
        email: flow.email,
      });
      expect((await flow.resend()).text).toContain('We sent a new code');
      expect((await earlier.typeCode(code)).status).toBe(400);
      expect((await flow.typeCode(server.codeFor(flow.email))).status).toBe(303);
    });

    it('outlives a reload of its page', async () => {
      const { flow, code } = await codeSent();
      const before = server.printed;
      expect((await flow.reload()).text).toContain('We sent a code');
      expect(server.printed).toBe(before);
      expect((await flow.typeCode(code)).status).toBe(303);
    });

    it('is not rationed for an owner who signs in each time', async () => {
      const email = newEmail();
      const tokens = new Set<string>();
      for (let time = 0; time < 7; time++) tokens.add((await signIn(server, email)).token);
      expect(tokens.size).toBe(7);
    });
  });

  describe('sessions and secrets', () => {
    it('keeps a session while it is used, and ends it 180 days after', async () => {
      const { api } = await signIn(server);
      for (const days of [179, 358]) {
        server.now = START + days * DAY;
        await expect(api.getEntitlement()).resolves.toBeNull();
      }
      server.now += 180 * DAY;
      await expect(api.getEntitlement()).rejects.toMatchObject({ failure: 'unauthorized' });
    });

    it('puts no secret in the database or the log', async () => {
      const { token, api } = await signIn(server);
      const link = await api.createManageLink();
      const { code: returnCode } = await new SignInFlow(server).complete(newEmail());
      const { flow, code } = await codeSent();
      await fetch(link);
      await fetch(`${server.url}/signed-in?code=${returnCode}`);

      const everything = JSON.stringify(await dumpTables(server.db)) + server.log;
      for (const secret of [token, link.split('=')[1]!, returnCode, flow.attempt]) {
        expect(everything).not.toContain(secret);
      }
      expect(await tablesMentioning(server.db, `"${code}"`)).toEqual([]);
      const lines = server.log
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
      expect(lines.map(({ req }) => req?.url)).toContain('/billing/manage');
    });

    it('sweeps away what has expired, and only that', async () => {
      const { user, api } = await signIn(server);
      await api.createManageLink();
      const { flow } = await codeSent();
      await deleteExpired(server.db, START + DAY);
      expect(await tablesMentioning(server.db, flow.email)).toEqual([]);
      expect(await tablesMentioning(server.db, user.id)).toEqual(['sessions', 'users']);
    });
  });
});
