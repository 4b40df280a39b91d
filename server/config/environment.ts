import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import {
  DEFAULT_HOST,
  DEFAULT_POOL_SIZE,
  DEFAULT_PORT,
  defaultDataDir,
  type ServerOptions,
} from './config';
import { DEFAULT_RATE_LIMITS } from './limits';
import { StartupError } from './StartupError';

const location = z.string().transform((value) => path.resolve(value));
const folder = location.refine(
  (value) => !existsSync(value) || statSync(value).isDirectory(),
  'must be a folder',
);
const wholeNumber = z.coerce.number('must be a number').int();
const count = wholeNumber.min(1);
const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must look like ${example}` });
const origin = url(/^https?$/, 'https://study.example.com')
  .transform((value) => new URL(value))
  .refine(({ pathname }) => pathname === '/', 'must have no path')
  .transform((address) => address.origin);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const proxies = z
  .string()
  .refine(
    (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
    'must look like 127.0.0.1 or 10.0.0.0/8,192.0.2.7',
  )
  .refine((list) => !/\/0\b/.test(list), "a /0 range trusts every sender; give the proxies' own");
const countOf = (what: string, standard: number): typeof count =>
  count.describe(`${what} (${standard})`);

/** The descriptions are the text of --help. */
const variables = {
  HOST: z.string().describe(`Address to listen on (${DEFAULT_HOST})`),
  PORT: wholeNumber.min(0).max(65535).describe(`Port to listen on; 0 picks one (${DEFAULT_PORT})`),
  // Checked only when opened: a server with PostgreSQL and SMTP never uses it.
  DATA_DIR: location.describe(`Built-in database and mail outbox (${defaultDataDir()})`),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .describe('PostgreSQL, in place of the built-in database'),
  DATABASE_POOL_SIZE: countOf('PostgreSQL connections of this process', DEFAULT_POOL_SIZE),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host').describe(
    'Mail server; without it, sign-in codes are printed here',
  ),
  MAIL_FROM: z.string().describe("Sender of the sign-in mail (no-reply at PUBLIC_URL's host)"),
  PUBLIC_URL: origin.describe('Address at which learners reach the server'),
  TRUST_PROXY: proxies.describe('Reverse proxies: addresses or ranges, with commas between'),
  EDITOR_TOKEN: z
    .string()
    .min(16, 'must have at least 16 characters')
    .describe('Turns on deck publishing'),
  NODE_ENV: z.string().describe('"production" requires DATABASE_URL, SMTP_URL and PUBLIC_URL'),
  LOCAL_STORE_PURCHASES: z
    .stringbool()
    .describe('Grant subscriptions for free (true; false in production)'),
  DECKS_DIR: folder.describe('Deck files to take up at start (those shipped)'),
  WEB_DIR: folder.describe('Web build to serve (the one shipped)'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .describe('silent, error, warn, info or debug (warn; info in production)'),
  CODES_PER_EMAIL_PER_HOUR: countOf('Sign-in mails', DEFAULT_RATE_LIMITS.codesPerEmailPerHour),
  CODES_PER_IP_PER_HOUR: countOf('Sign-in mails', DEFAULT_RATE_LIMITS.codesPerIpPerHour),
  REQUESTS_PER_USER_PER_MINUTE: countOf('API calls', DEFAULT_RATE_LIMITS.requestsPerUserPerMinute),
  REQUESTS_PER_IP_PER_MINUTE: countOf('API calls', DEFAULT_RATE_LIMITS.requestsPerIpPerMinute),
};

export function describeEnvironment(): string {
  return Object.entries(variables)
    .map(([name, { description }]) => `  ${name.padEnd(30)}${description}`)
    .join('\n');
}

export function readEnvironment(environment: Record<string, string | undefined>): ServerOptions {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data: env, error } = z.object(variables).partial().safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(faults.join('\n'));
  }
  return {
    production: env.NODE_ENV === 'production',
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    trustProxy: env.TRUST_PROXY,
    dataDir: env.DATA_DIR,
    decksDir: env.DECKS_DIR,
    webDir: env.WEB_DIR,
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    editorToken: env.EDITOR_TOKEN,
    localStorePurchases: env.LOCAL_STORE_PURCHASES,
    logLevel: env.LOG_LEVEL,
    rateLimits: {
      codesPerEmailPerHour: env.CODES_PER_EMAIL_PER_HOUR,
      codesPerIpPerHour: env.CODES_PER_IP_PER_HOUR,
      requestsPerUserPerMinute: env.REQUESTS_PER_USER_PER_MINUTE,
      requestsPerIpPerMinute: env.REQUESTS_PER_IP_PER_MINUTE,
    },
  };
}
