import type { Entitlement, Plan } from '@/domain/account/entitlement';

import { Html, html } from '../pages/html';
import type { Page } from '../pages/layout';

function dateIn(timeZone: string, instant: number): string {
  try {
    return new Date(instant).toLocaleDateString('en-US', { dateStyle: 'long', timeZone });
  } catch {
    // The zone's name came from a device, and this runtime may not know it.
    return dateIn('UTC', instant);
  }
}

/** The running plan if it was cancelled, and each of the others. */
function planButtons({ productId: running, renews }: Entitlement, plans: readonly Plan[]): Html {
  const buttons = plans
    .filter(({ productId }) => !renews || productId !== running)
    .map(
      ({ productId, price, period }) =>
        html`<form method="post">
          <input type="hidden" name="productId" value="${productId}" />
          <button class="second">
            ${productId === running ? 'Resume' : 'Change to'} ${productId}, ${price} a ${period}
          </button>
        </form>`,
    );
  return new Html(buttons.map(({ markup }) => markup).join(''));
}

export function managePage(
  { email, timezone }: { email: string; timezone: string },
  entitlement: Entitlement | null,
  plans: readonly Plan[],
): Page {
  const lead = html`For <strong>${email}</strong>. The local store takes no money.`;
  if (!entitlement?.active) {
    const content = html`<p class="panel">You can subscribe in the app.</p>`;
    return { title: 'No active subscription', lead, content };
  }

  const date = html`<strong>${dateIn(timezone, entitlement.expiresAt)}</strong>`;
  const choices = planButtons(entitlement, plans);
  if (!entitlement.renews) {
    const content = html`<p class="panel">
        You keep full access until ${date}, and your progress stays saved after that.
      </p>
      ${choices}`;
    return { title: 'Subscription cancelled', lead, content };
  }
  return {
    title: 'Your subscription',
    lead,
    content: html`<p class="panel">
        Your subscription runs until ${date}, and then renews ${entitlement.productId}. If you
        cancel or change plan, you keep all of that time.
      </p>
      ${choices}
      <form method="post"><button class="danger">Cancel subscription</button></form>`,
  };
}
