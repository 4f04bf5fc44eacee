import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {html, raw} from 'hono/html';

import {formatExcerpt} from '../notifications/textFormats.js';

const TAGLINE = 'See the look. Book the look.';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const STYLE_ELEMENT = raw(`<style>${STYLESHEET}</style>`);

const PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    "img-src 'self'",
    "media-src 'self'",
    `style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cache-Control': 'no-cache',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

function renderFeather(angle, color) {
  return html`<g transform="rotate(${angle} 17 25)">
    <path d="M17 25C8.5 16 10 6 17 1C24 6 25.5 16 17 25Z" fill="${color}" />
    <circle cx="17" cy="9" r="2.5" fill="#FACA0C" />
  </g>`;
}

// The same geometry as the app's Wordmark component.
const LOGO = html`<svg
  width="34"
  height="26"
  viewBox="-1 0 36 26"
  aria-hidden="true">
  ${renderFeather(-42, '#00AEBD')} ${renderFeather(42, '#00AEBD')}
  ${renderFeather(0, '#00726C')}
</svg>`;

function renderMetadata({title, description, url, imageUrl}) {
  const summary = formatExcerpt(description || TAGLINE);
  return html`
    <title>${title}</title>
    <meta name="description" content="${summary}" />
    <meta property="og:site_name" content="Preen" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    ${url && html`<meta property="og:url" content="${url}" />`}
    ${
      imageUrl &&
      html`<meta property="og:image" content="${imageUrl}" />
        <meta name="twitter:card" content="summary_large_image" />`
    }
  `;
}

/** Renders a user's text with its line breaks. */
export function renderParagraph(text) {
  const lines = text.split('\n').map(line => html`${line}<br />`);
  return html`<p dir="auto">${lines}</p>`;
}

/** Returns the HTML response for `content`, above a button that opens `appUrl`. */
export function renderPage(
  context,
  {status = 200, content, appUrl, actionLabel, ...metadata},
) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${renderMetadata(metadata)} ${STYLE_ELEMENT}
      </head>
      <body>
        <div class="page">
          <header>${LOGO} preen</header>
          <main>${content}</main>
          <footer>
            <a href="${appUrl}">${actionLabel}</a>
            <p class="muted">${TAGLINE}</p>
          </footer>
        </div>
      </body>
    </html>`;
  return context.html(page, status, PAGE_HEADERS);
}

export function buildNotFoundPage(title) {
  return {
    status: 404,
    title,
    appUrl: 'preen://',
    actionLabel: 'Open Preen',
    content: html`<section class="notice">
      <h1>${title}</h1>
      <p class="muted">
        It may have been removed, or the link may be incomplete. There’s plenty
        more to discover in Preen.
      </p>
    </section>`,
  };
}
