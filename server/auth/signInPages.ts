import { MINUTE } from '@/domain/time';

import { SIGN_IN_CODE_LIFE } from '../config/limits';
import { type Html, html } from '../pages/html';
import type { Page } from '../pages/layout';
import { CODE_DIGITS, LONG_CODE_DIGITS } from './signInCodes';

export const SIGN_IN_PATH = '/auth/sign-in';
export const VERIFY_PATH = '/auth/verify';

/** What the app opened the page with. Every step carries it on in its address. */
export interface Flow {
  challenge: string;
  returnTo: string;
}

export const addressOf = (path: string, { challenge, returnTo }: Flow, step?: CodeStep): string =>
  `${path}?${new URLSearchParams({ challenge, returnTo, ...step })}`;

function cspSourceOf({ returnTo }: Flow): string {
  const { protocol, origin } = new URL(returnTo);
  return protocol.startsWith('http') ? origin : protocol;
}

function field(name: string, label: string, attributes: Html, error?: string): Html {
  const invalid = error && html`aria-invalid="true" aria-describedby="error"`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required autofocus ${attributes} ${invalid} />
    ${error && html`<p id="error" class="error" role="alert">${error}</p>`}
  </div>`;
}

export function emailPage(flow: Flow, { email, error }: { email?: string; error?: string }): Page {
  const attributes = html`type="email" value="${email}" maxlength="254" autocomplete="email"
  autocapitalize="none" spellcheck="false" enterkeyhint="send"`;
  return {
    title: 'Welcome',
    lead: `Enter your address and we will send you a ${CODE_DIGITS}-digit code. New here? The same code creates your account.`,
    content: html`<form method="post" action="${addressOf(SIGN_IN_PATH, flow)}" novalidate>
      ${field('email', 'Email', attributes, error)}
      <button>Send code</button>
    </form>`,
  };
}

export const MAILINGS = ['sent', 'resent', 'crowded'] as const;

export interface CodeStep {
  email: string;
  /** Empty when only a long code will do. */
  attempt: string;
  mailing: (typeof MAILINGS)[number];
}

function leadOf({ email, mailing }: CodeStep): Html {
  const address = html`<strong>${email}</strong>`;
  return mailing === 'crowded'
    ? html`Many codes have been asked for this inbox, so a new mail may not come for an hour. Type
      the ${LONG_CODE_DIGITS}-digit long code from our latest mail to ${address}.`
    : html`We sent ${mailing === 'resent' ? 'a new code' : 'a code'} to ${address}. It works for
      ${SIGN_IN_CODE_LIFE / MINUTE} minutes.`;
}

/** `printed` is whether codes go to the terminal, for want of a mail server. */
export function codePage(
  flow: Flow,
  step: CodeStep,
  { printed, error }: { printed: boolean; error?: string },
): Page {
  const { email, attempt, mailing } = step;
  const attributes = html`inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go"`;
  const carried = html`<input type="hidden" name="email" value="${email}" />
    <input type="hidden" name="attempt" value="${attempt}" />
    <input type="hidden" name="mailing" value="${mailing}" />`;
  const terminalNote = html`<p class="panel note">
    This server has no mail set up, so the code is printed in the terminal where it runs.
  </p>`;
  return {
    title: 'Check your inbox',
    lead: leadOf(step),
    leadsTo: cspSourceOf(flow),
    content: html`${printed && terminalNote}
      <form method="post" action="${addressOf(VERIFY_PATH, flow)}" novalidate>
        ${carried} ${field('code', 'Code', attributes, error)}
        <button>Sign in</button>
      </form>
      <div class="choices">
        <form method="post" action="${addressOf(SIGN_IN_PATH, flow)}">
          ${carried}
          <button>Send a new code</button>
        </form>
        <a href="${addressOf(SIGN_IN_PATH, flow)}">Use another address</a>
      </div>`,
  };
}
