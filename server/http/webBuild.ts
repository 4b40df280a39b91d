import { existsSync } from 'node:fs';
import path from 'node:path';

import serveStatic from '@fastify/static';

import type { Routes } from '../context';
import { HttpError } from './HttpError';
import { pathOf } from './logging';

/** Expo puts a hash of the content into the name of each file under these. */
const HASHED = /^\/(_expo\/static|assets)\//;

export const webBuild: Routes = async (app, { context }) => {
  const root = path.resolve(context.config.webDir);
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply) => {
      const isHashed = HASHED.test(reply.request.url);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('content-security-policy', "frame-ancestors 'none'");
    },
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(method) && !HASHED.test(url) && !path.extname(pathOf(url));
    if (!isScreen) throw new HttpError(404, 'Not found.');
    if (!existsSync(path.join(root, 'index.html'))) {
      throw new HttpError(404, 'The web app has not been built. Run npm start to build it.');
    }
    return reply.sendFile('index.html');
  });
};
