import {
  entitlementReplySchema,
  manageLinkReplySchema,
  purchaseRequestSchema,
} from '@/domain/sync/api';

import { writeAccount } from '../account/accountTransaction';
import type { Routes } from '../context';
import { replies } from '../http/openApi';
import { planOnSale, purchase, readEntitlement } from './localStore';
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
      const plan = planOnSale(config, body.productId);
      return writeAccount(db, userId, now(), async (account) => ({
        entitlement: await purchase(account, plan),
      }));
    },
  );

  app.post(
    '/billing/manage-link',
    {
      schema: {
        summary: 'A short-lived link to the page that cancels, resumes or changes the subscription',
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
