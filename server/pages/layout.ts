import { createHash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { Html, html } from './html';
import { STYLESHEET } from './stylesheet';

/** A double tap would mail two codes, or spend the right one twice. The pages work without it. */
const SUBMIT_ONCE = `
addEventListener('submit', (event) => {
  if (event.target.hasAttribute('aria-busy')) event.preventDefault();
  event.target.setAttribute('aria-busy', 'true');
  setTimeout(() => event.target.removeAttribute('aria-busy'), 5000);
});`;

const INLINE = new Html(`<style>${STYLESHEET}</style><script>${SUBMIT_ONCE}</script>`);
const allowed = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
const POLICY = [
  "default-src 'none'",
  `style-src ${allowed(STYLESHEET)}`,
  `script-src ${allowed(SUBMIT_ONCE)}`,
  "img-src 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export interface Page {
  title: string;
  lead: Html | string;
  content?: Html;
  /** Besides this server, where a form's reply may redirect to, as a CSP source. */
  leadsTo?: string;
}

export function sendPage(reply: FastifyReply, status: number, page: Page): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${page.title} · JLPT Flashcard</title>
        ${INLINE}
      </head>
      <body>
        <main>
          <header>
            <p class="brand">JLPT Flashcard</p>
            <h1>${page.title}</h1>
            <p>${page.lead}</p>
          </header>
          ${page.content}
        </main>
      </body>
    </html>`;
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', `${POLICY}; form-action 'self' ${page.leadsTo ?? ''}`.trim())
    .send(document.markup);
}
