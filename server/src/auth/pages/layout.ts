import type { FastifyReply } from 'fastify';
import { html, type Markup } from './html';
import { style } from './style';

export interface Page {
  title: string;
  intro: string;
  form?: Markup;
  links?: { label: string; href: string }[];
}

export interface Field {
  name: 'email' | 'password';
  label: string;
  autocomplete: 'username' | 'current-password' | 'new-password';
  hint?: string;
  value?: string;
  error?: string;
}

const emblem = html`<svg viewBox="128 128 768 768" aria-hidden="true">
  <circle cx="512" cy="512" r="384" fill="#306e6f" />
  <g fill="none" stroke="#fff" stroke-width="52" stroke-linecap="round" stroke-linejoin="round">
    <path d="M372 700H652" opacity=".55" />
    <path d="M372 580H652" opacity=".8" />
    <path d="M372 450 512 324 652 450" />
  </g>
</svg>`;

function field({ name, label, autocomplete, hint, value, error }: Field, isFocused: boolean) {
  const note = error
    ? html`<p id="${name}-note" class="error" role="alert">${error}</p>`
    : hint && html`<p id="${name}-note">${hint}</p>`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${name}"
      autocomplete="${autocomplete}"
      value="${value}"
      autocapitalize="none"
      spellcheck="false"
      required
      aria-invalid="${String(Boolean(error))}"
      ${note && html`aria-describedby="${name}-note"`}
      ${isFocused && html`autofocus`}
    />
    ${note}
  </div>`;
}

/** Posts to the page's own address. The server words the errors, so the browser's are off. */
export function form(fields: Field[], submit: string) {
  const firstWrong = fields.find(({ error }) => error);
  return html`<form method="post" novalidate>
    ${fields.map((each) => field(each, each === firstWrong))}
    <button>${submit}</button>
  </form>`;
}

export function sendPage(reply: FastifyReply, { title, intro, form, links = [] }: Page) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Erg Ladder</title>
        ${style}
      </head>
      <body>
        <main>
          <header>
            ${emblem}
            <h1>${title}</h1>
            <p>${intro}</p>
          </header>
          ${form} ${links.map(({ label, href }) => html`<a href="${href}">${label}</a>`)}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.text);
}
