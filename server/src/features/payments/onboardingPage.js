import {html} from 'hono/html';

const BUSINESS_SETTINGS_URL = 'preen://business-settings';

// Stripe also returns an owner who left part-way, so neither text claims success.
export const PAGE_TEXT_BY_OUTCOME = {
  returned: {
    title: 'Back to Preen',
    message: 'Business settings shows whether you can take deposits yet.',
  },
  expired: {
    title: 'That link has expired',
    message: 'Open Business settings to continue setting up payouts.',
  },
};

/** The HTTPS page that Stripe requires, which sends the owner on to the app. */
export function renderOnboardingPage(outcome) {
  const {title, message} = PAGE_TEXT_BY_OUTCOME[outcome];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta http-equiv="refresh" content="0; url=${BUSINESS_SETTINGS_URL}" />
        <title>${title}</title>
        <style>
          body {
            max-width: 360px;
            margin: 25vh auto 0;
            padding: 0 24px;
            font:
              17px/1.5 system-ui,
              sans-serif;
            text-align: center;
          }
          h1 {
            font-size: 26px;
          }
          a {
            display: block;
            margin-top: 28px;
            padding: 14px;
            border-radius: 8px;
            background: #faca0c;
            color: #1a1a1a;
            font-weight: 600;
            text-decoration: none;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        <p>${message}</p>
        <a href="${BUSINESS_SETTINGS_URL}">Open Preen</a>
      </body>
    </html>`;
}
