import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';

import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@/domain/sync/api';
import { MINUTE, SECOND } from '@/domain/time';

import type { Routes } from '../context';
import { ownOrigins } from '../http/origins';
import { sendPage } from '../pages/layout';
import { checkCode, CODE_DIGITS, type CodeCheck, mailCode, withdrawCode } from './signInCodes';
import { codePage, emailPage, SIGN_IN_PATH, VERIFY_PATH } from './signInPages';

/** A Japanese keyboard types full-width letters and digits. */
const typed = z.string().normalize('NFKC').trim();
const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/@.+\./)
  .toLowerCase();
const codeSchema = z.string().length(CODE_DIGITS).regex(/^\d+$/);

const counted = (count: number, one: string, many: string): string =>
  `${count} ${count === 1 ? one : many}`;

function refusalOf(check: Exclude<CodeCheck, { outcome: 'right' }>): string {
  if (check.outcome === 'expired') return 'This code no longer works. Send a new one.';
  return check.triesLeft
    ? `That code is not right. ${counted(check.triesLeft, 'try', 'tries')} left.`
    : 'That code is not right, and that was the last try. Send a new one.';
}

export const signInPageRoutes: Routes = async (app, { context }) => {
  const { config, db } = context;
  const printed = !config.smtpUrl;
  const returnLinks = (): string[] =>
    [`${APP_SCHEME}:/`, ...ownOrigins(app, config)].map((base) => `${base}/${SIGN_IN_RETURN_PATH}`);
  const querystring = z.object({
    challenge: z.string().regex(/^[\w-]{43}$/),
    returnTo: z.string().refine((link) => returnLinks().includes(link)),
  });

  app.get(SIGN_IN_PATH, { schema: { querystring } }, ({ query }, reply) =>
    sendPage(reply, 200, emailPage(query, {})),
  );

  app.post(
    SIGN_IN_PATH,
    { schema: { querystring, body: z.object({ email: typed, attempt: z.string().optional() }) } },
    async ({ query, body, ip, log }, reply) => {
      // A failed resend stays on the code's page, since the earlier code may yet arrive.
      const refuse = (status: number, error: string) =>
        sendPage(
          reply,
          status,
          body.attempt
            ? codePage(query, { email: body.email, attempt: body.attempt, printed, error })
            : emailPage(query, { email: body.email, error }),
        );
      const { data: email } = emailSchema.safeParse(body.email);
      if (!email) return refuse(400, 'Enter an address like name@example.com.');

      const mailing = await mailCode(context, { ...query, email, ip: normalizeIP(ip) });
      if (mailing.outcome === 'limited') {
        const wait = counted(Math.ceil(mailing.waitMs / MINUTE), 'minute', 'minutes');
        reply.header('retry-after', Math.ceil(mailing.waitMs / SECOND));
        return refuse(429, `Too many codes have been sent. Try again in ${wait}.`);
      }
      if (mailing.outcome === 'failed') {
        log.error({ err: mailing.error }, 'Could not send a sign-in code');
        return refuse(503, 'We could not send the code. Check the address, then try again.');
      }

      if (body.attempt) await withdrawCode(db, body.attempt);
      const step = { email, attempt: mailing.attempt, printed, resent: Boolean(body.attempt) };
      return sendPage(reply, 200, codePage(query, step));
    },
  );

  app.post(
    VERIFY_PATH,
    { schema: { querystring, body: z.object({ email: typed, attempt: z.string(), code: typed }) } },
    async ({ query, body }, reply) => {
      const refuse = (error: string) =>
        sendPage(reply, 400, codePage(query, { ...body, printed, error }));
      const { data: code } = codeSchema.safeParse(body.code.replace(/[\s-]/g, ''));
      if (!code) return refuse(`Enter the ${CODE_DIGITS} digits of the code.`);

      const check = await checkCode(context, body.attempt, code);
      if (check.outcome !== 'right') return refuse(refusalOf(check));
      return reply.redirect(`${query.returnTo}?code=${check.returnCode}`, 303);
    },
  );
};
