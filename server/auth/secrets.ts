import { createHash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Secrets are stored only like this. It is also PKCE's S256 challenge of a verifier. */
export const hashOf = (content: string | Buffer): string =>
  createHash('sha256').update(content).digest('base64url');

export const bearerTokenOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
