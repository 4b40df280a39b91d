import type { Entitlement } from '@/domain/account/entitlement';

import { html } from '../pages/html';
import type { Page } from '../pages/layout';

function dateIn(timeZone: string, instant: number): string {
  try {
    return new Date(instant).toLocaleDateString('en-US', { dateStyle: 'long', timeZone });
  } catch {
    // The zone's name came from a device, and this runtime may not know it.
    return dateIn('UTC', instant);
  }
}

export function managePage(
  { email, timezone }: { email: string; timezone: string },
  entitlement: Entitlement | null,
): Page {
  const lead = html`For <strong>${email}</strong>. The local store takes no money.`;
  if (!entitlement?.active) {
    const content = html`<p class="panel">You can subscribe in the app.</p>`;
    return { title: 'No active subscription', lead, content };
  }

  const date = html`<strong>${dateIn(timezone, entitlement.expiresAt)}</strong>`;
  if (!entitlement.renews) {
    const content = html`<p class="panel">
      You keep full access until ${date}, and your progress stays saved after that. You can close
      this page.
    </p>`;
    return { title: 'Subscription cancelled', lead, content };
  }
  return {
    title: 'Your subscription',
    lead,
    content: html`<p class="panel">
        Your ${entitlement.productId} plan renews on ${date}. If you cancel, you keep full access
        until then.
      </p>
      <form method="post"><button class="danger">Cancel subscription</button></form>`,
  };
}
