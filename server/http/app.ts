import type { Socket } from 'node:net';

import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { MINUTE } from '@/domain/time';

import type { Config } from '../config/config';
import { API_BODY_BYTES } from '../config/limits';
import type { Context } from '../context';
import { hostedPages } from '../pages/hostedPages';
import { api } from './api';
import { explainError } from './errors';
import { loggerOptions } from './logging';
import { webBuild } from './webBuild';

/** Browsers open connections ahead of need, and a closing server would wait for them. */
function closeUnusedConnections(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) =>
    sockets.add(socket.on('close', () => sockets.delete(socket))),
  );
  app.addHook('preClose', async () => {
    for (const socket of sockets) if (!socket.bytesRead) socket.destroy();
  });
}

export function createApp(config: Config): FastifyInstance {
  const app = fastify({
    logger: loggerOptions(config),
    trustProxy: config.trustProxy ?? false,
    bodyLimit: API_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
  });
  closeUnusedConnections(app);
  return app;
}

export async function registerRoutes(app: FastifyInstance, context: Context): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, message } = explainError(error, request);
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    return reply.code(status).send({ message });
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
    if (context.config.production) reply.header('strict-transport-security', 'max-age=31536000');
  });

  await app.register(rateLimit, { global: false });
  await app.register(api, { prefix: '/api', context });
  await app.register(hostedPages, { context });
  await app.register(webBuild, { context });
}
