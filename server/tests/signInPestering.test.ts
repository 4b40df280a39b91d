import { DAY, HOUR, MINUTE } from '@/domain/time';

import { inboxOf } from '../auth/mailRation';
import { newEmail } from './support/fixtures';
import { signIn, SignInFlow } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { useServer } from './support/testServer';

it.each([
  ['name+1+2@example.com', 'name@example.com'],
  ['n.ame@example.com', 'n.ame@example.com'],
  ['n.a.me+x@googlemail.com', 'name@gmail.com'],
])('delivers %s to %s', (email, inbox) => expect(inboxOf(email)).toBe(inbox));

describe.each(DATABASES)('an address that a stranger pesters, on %s', (kind) => {
  const server = useServer(kind);
  const tagged = (email, tag) => email.replace('@', `+${tag}@`);
  const longCodesOf = (email) =>
    server.printed.split('\n').flatMap((line) => line.split(`Long code for ${email}: `)[1] ?? []);
  const ask = async (email) => {
    const flow = new SignInFlow(server);
    return { flow, page: await flow.sendCode(email) };
  };
  const pester = (emails) => Promise.all(emails.map(ask));

  it('gets five mails an hour, and its owner signs in all that hour, once a code', async () => {
    const email = newEmail();
    await pester(Array(8).fill(email));
    server.now += HOUR - MINUTE;
    const { flow, page } = await ask(email);
    expect(page.text).toContain('long code');
    expect(longCodesOf(email)).toHaveLength(5);

    const longCode = longCodesOf(email).at(-1);
    expect((await flow.typeCode('123456')).text).toContain('Enter the 16 digits');
    expect((await flow.typeCode('1'.repeat(16))).text).toContain('not right');
    expect((await flow.typeCode(longCode)).status).toBe(303);
    expect((await flow.typeCode(longCode)).status).toBe(400);
  });

  it('shares its mails with its tagged forms, which shut out neither it nor an account', async () => {
    const email = newEmail();
    const { user } = await signIn(server, tagged(email, 'own'));
    const others = Array.from({ length: 12 }, (_, tag) => tagged(email, tag));
    await pester(others);
    expect(others.flatMap(longCodesOf)).toHaveLength(5);

    const stranger = await ask(tagged(email, 'none'));
    for (const owned of [email, user.email]) {
      const { flow, page } = await ask(owned);
      const withoutWho = ({ text }) => text.replace(/challenge=[\w-]+|[\w.+-]+@[\w.]+/g, '');
      expect(withoutWho(page)).toBe(withoutWho(stranger.page));
      expect((await flow.typeCode(longCodesOf(owned).at(-1))).status).toBe(303);
      await pester(others);
    }
  });

  it('takes no long code of another address, or one past its time', async () => {
    const email = newEmail();
    await ask(tagged(email, 1));
    const { flow } = await ask(email);
    expect((await flow.typeCode(longCodesOf(tagged(email, 1))[0])).status).toBe(400);
    server.now += 70 * MINUTE;
    expect((await flow.typeCode(longCodesOf(email)[0])).status).toBe(400);
  });

  it('has twenty guesses judged in a day, and its owner still signs in', async () => {
    const email = newEmail();
    let judged = 0;
    for (let hour = 0; hour < 6; hour++, server.now += HOUR) {
      const { flow } = await ask(email);
      const wrong = server.codeFor(email) === '000000' ? '000001' : '000000';
      const pages = await Promise.all(Array.from({ length: 5 }, () => flow.typeCode(wrong)));
      judged += pages.filter(({ text }) => text.includes('not right')).length;
    }
    expect(judged).toBe(20);

    const { flow } = await ask(email);
    expect((await flow.typeCode(server.codeFor(email))).text).toContain('Type the long code');
    expect((await flow.typeCode(longCodesOf(email).at(-1))).status).toBe(303);
    server.now += DAY;
    expect((await signIn(server, email)).user.email).toBe(email);
  });
});
