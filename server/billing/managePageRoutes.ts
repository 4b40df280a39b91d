import { z } from 'zod';

import { LOCAL_STORE_PLANS } from '@/domain/account/entitlement';

import { writeAccount } from '../account/accountTransaction';
import type { Routes } from '../context';
import { HttpError } from '../http/HttpError';
import { sendPage } from '../pages/layout';
import { cancelSubscription, planOnSale, purchase, readEntitlement } from './localStore';
import { holderOfManageToken, MANAGE_PATH } from './manageLinks';
import { managePage } from './managePage';

export const managePageRoutes: Routes = async (app, { context: { db, config, now } }) => {
  const schema = { querystring: z.object({ token: z.string() }) };
  const holderOf = async (token: string) => {
    const holder = await holderOfManageToken(db, token, now());
    if (holder) return holder;
    throw new HttpError(410, "This link has expired. Open it again from the app's Settings.");
  };

  app.get(MANAGE_PATH, { schema }, async ({ query }, reply) => {
    const holder = await holderOf(query.token);
    const entitlement = await readEntitlement(db, holder.userId, now());
    const plans = config.localStorePurchases ? LOCAL_STORE_PLANS : [];
    return sendPage(reply, 200, managePage(holder, entitlement, plans));
  });

  const choice = z.object({ productId: z.string().optional() });
  app.post(MANAGE_PATH, { schema: { ...schema, body: choice } }, async ({ query, body }, reply) => {
    const { userId } = await holderOf(query.token);
    const plan = body.productId && planOnSale(config, body.productId);
    await writeAccount<unknown>(db, userId, now(), (account) =>
      plan ? purchase(account, plan) : cancelSubscription(account),
    );
    return reply.redirect(`${MANAGE_PATH}?token=${query.token}`, 303);
  });
};
