import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';

import { signInPageRoutes } from '../auth/signInPageRoutes';
import { managePageRoutes } from '../billing/managePageRoutes';
import { FORM_BODY_BYTES } from '../config/limits';
import type { Routes } from '../context';
import { explainError } from '../http/errors';
import { limitRequests } from '../http/requestLimit';
import { sendPage } from './layout';

/**
 * The pages that open in a browser. They use no cookies, so another site cannot act through them,
 * and set no opener policy, since the web app waits on one in a popup.
 */
export const hostedPages: Routes = async (app, { context }) => {
  app.removeAllContentTypeParsers();
  await app.register(formBody, { bodyLimit: FORM_BODY_BYTES });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onRequest', limitRequests(app, context.config.rateLimits.requestsPerIpPerMinute));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, message } = explainError(error, request);
    return sendPage(
      reply,
      status,
      status === 400
        ? { title: 'This link does not work', lead: 'Go back to the app and start again.' }
        : { title: 'That did not work', lead: message },
    );
  });

  await app.register(signInPageRoutes, { context });
  await app.register(managePageRoutes, { context });
};
