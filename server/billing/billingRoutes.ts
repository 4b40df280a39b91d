import { LOCAL_STORE_PLANS } from '@/domain/account/entitlement';
import {
  entitlementReplySchema,
  manageLinkReplySchema,
  purchaseRequestSchema,
} from '@/domain/sync/api';

import { writeAccount } from '../account/accountTransaction';
import type { Routes } from '../context';
import { HttpError } from '../http/HttpError';
import { replies } from '../http/openApi';
import { purchase, readEntitlement } from './localStore';
import { issueManageToken, MANAGE_PATH } from './manageLinks';

export const billingRoutes: Routes = async (app, { context: { db, config, now } }) => {
  app.get(
    '/entitlement',
    {
      schema: {
        summary: 'The subscription, or null if none was ever bought',
        response: replies(entitlementReplySchema),
      },
    },
    async ({ userId }) => ({ entitlement: await readEntitlement(db, userId, now()) }),
  );

  app.post(
    '/billing/purchase',
    {
      schema: {
        summary: 'Subscribe in the local store, which takes no money',
        body: purchaseRequestSchema,
        response: replies(entitlementReplySchema),
      },
    },
    async ({ userId, body }) => {
      if (!config.localStorePurchases) {
        throw new HttpError(403, 'Purchases are turned off on this server.');
      }
      const plan = LOCAL_STORE_PLANS.find(({ productId }) => productId === body.productId);
      if (!plan) throw new HttpError(400, `There is no plan "${body.productId}".`);
      return writeAccount(db, userId, now(), async (account) => ({
        entitlement: await purchase(account, plan),
      }));
    },
  );

  app.post(
    '/billing/manage-link',
    {
      schema: {
        summary: 'A short-lived link to the page that cancels the subscription',
        response: replies(manageLinkReplySchema),
      },
    },
    async ({ userId, protocol, host }) => {
      const token = await writeAccount(db, userId, now(), issueManageToken);
      // The link goes back only to the caller, so the address that it used is safe to repeat.
      const origin = config.publicUrl ?? `${protocol}://${host}`;
      return { url: `${origin}${MANAGE_PATH}?token=${token}` };
    },
  );
};
