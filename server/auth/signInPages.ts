import { MINUTE } from '@/domain/time';

import { SIGN_IN_CODE_LIFE } from '../config/limits';
import { type Html, html } from '../pages/html';
import type { Page } from '../pages/layout';
import { CODE_DIGITS } from './signInCodes';

export const SIGN_IN_PATH = '/auth/sign-in';
export const VERIFY_PATH = '/auth/verify';

/** What the app opened the page with. Every step carries it on in its address. */
export interface Flow {
  challenge: string;
  returnTo: string;
}

const addressOf = (path: string, { challenge, returnTo }: Flow): string =>
  `${path}?${new URLSearchParams({ challenge, returnTo })}`;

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

interface CodeStep {
  email: string;
  attempt: string;
  /** Whether the code went to the terminal, for want of a mail server. */
  printed: boolean;
  resent?: boolean;
  error?: string;
}

export function codePage(flow: Flow, { email, attempt, printed, resent, error }: CodeStep): Page {
  const attributes = html`inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go"`;
  const carried = html`<input type="hidden" name="email" value="${email}" />
    <input type="hidden" name="attempt" value="${attempt}" />`;
  const terminalNote = html`<p class="panel note">
    This server has no mail set up, so the code is printed in the terminal where it runs.
  </p>`;
  return {
    title: 'Check your inbox',
    lead: html`We sent ${resent ? 'a new code' : 'a code'} to <strong>${email}</strong>. It works
      for ${SIGN_IN_CODE_LIFE / MINUTE} minutes.`,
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
