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

export function createApp(config: Config): FastifyInstance {
  return fastify({
    logger: loggerOptions(config),
    trustProxy: config.trustProxy ?? false,
    bodyLimit: API_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
  });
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
