import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';

import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@/domain/sync/api';
import { MINUTE, SECOND } from '@/domain/time';

import type { Routes } from '../context';
import { ownOrigins } from '../http/origins';
import { sendPage } from '../pages/layout';
import { mailCode } from './mailCode';
import {
  checkCode,
  checkLongCode,
  CODE_DIGITS,
  type CodeCheck,
  LONG_CODE_DIGITS,
  withdrawCode,
} from './signInCodes';
import {
  addressOf,
  codePage,
  type CodeStep,
  emailPage,
  MAILINGS,
  SIGN_IN_PATH,
  VERIFY_PATH,
} from './signInPages';

/** A Japanese keyboard types full-width letters and digits. */
const typed = z.string().normalize('NFKC').trim();
const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/@.+\./)
  .toLowerCase();
const stepSchema = z.object({
  email: emailSchema,
  attempt: z.string(),
  mailing: z.enum(MAILINGS).default('sent'),
});

const counted = (count: number, one: string, many: string): string =>
  `${count} ${count === 1 ? one : many}`;

const REFUSALS = {
  expired: 'This code no longer works. Send a new one.',
  overGuessed: 'Too many wrong codes have been tried today. Type the long code from the same mail.',
  wrongLongCode: 'That long code is not right, or no longer works. Use the latest mail.',
};

function refusalOf(check: Exclude<CodeCheck, { outcome: 'right' }>): string {
  if (check.outcome !== 'wrong') return REFUSALS[check.outcome];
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
    {
      schema: { querystring, body: stepSchema.partial({ attempt: true }).extend({ email: typed }) },
    },
    async ({ query, body, ip, log }, reply) => {
      // A failed resend stays on the code's page, since the earlier code may yet arrive.
      const refuse = (status: number, error: string) =>
        sendPage(
          reply,
          status,
          body.attempt
            ? codePage(query, { ...body, attempt: body.attempt }, { printed, error })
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

      const { attempt = '' } = body;
      // A redirect, so that reloading the next page sends no new code.
      const goOn = (step: CodeStep) => reply.redirect(addressOf(VERIFY_PATH, query, step), 303);
      if (mailing.outcome === 'crowded') return goOn({ email, attempt, mailing: 'crowded' });
      if (attempt) await withdrawCode(db, attempt);
      return goOn({ email, attempt: mailing.attempt, mailing: attempt ? 'resent' : 'sent' });
    },
  );

  app.get(
    VERIFY_PATH,
    { schema: { querystring: querystring.extend(stepSchema.shape) } },
    ({ query }, reply) => sendPage(reply, 200, codePage(query, query, { printed })),
  );

  app.post(
    VERIFY_PATH,
    { schema: { querystring, body: stepSchema.extend({ code: typed }) } },
    async ({ query, body }, reply) => {
      const refuse = (error: string) =>
        sendPage(reply, 400, codePage(query, body, { printed, error }));
      const code = body.code.replace(/[\s-]/g, '');
      const isLong = !body.attempt || code.length > (CODE_DIGITS + LONG_CODE_DIGITS) / 2;
      const length = isLong ? LONG_CODE_DIGITS : CODE_DIGITS;
      if (code.length !== length || /\D/.test(code))
        return refuse(`Enter the ${length} digits of the code.`);

      const check = await (isLong
        ? checkLongCode(context, { email: body.email, challenge: query.challenge }, code)
        : checkCode(context, body.attempt, code));
      if (check.outcome !== 'right') return refuse(refusalOf(check));
      return reply.redirect(`${query.returnTo}?code=${check.returnCode}`, 303);
    },
  );
};
