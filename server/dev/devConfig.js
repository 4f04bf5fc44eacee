import {fileURLToPath} from 'node:url';

import {getDatabaseUrl} from './databases.js';
import {loadConfig} from '../src/config.js';
import {DEFAULT_RATE_LIMIT_RULES} from '../src/http/rateLimiter.js';

const HIGH_RATE_LIMIT = {points: 10_000_000, duration: 60};

/** Raises the per-IP and per-user limits. The per-identifier limit stays. */
export const DEV_RATE_LIMIT_RULES = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMIT_RULES).map(([ruleName, rule]) => [
    ruleName,
    /Per(Ip|User)$/.test(ruleName) ? HIGH_RATE_LIMIT : rule,
  ]),
);

/** Gives every variable a default. The host is always loopback. */
export function loadDevConfig(environment) {
  const port = environment.PORT || 3000;
  return loadConfig({
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: 'warn',
    DATABASE_URL: getDatabaseUrl(),
    SECRET_KEY: 'development-only-secret-key-0123456789',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Preen <hello@preen.example>',
    SMS_GATEWAY_URL: 'http://127.0.0.1:2526',
    STRIPE_SECRET_KEY: 'sk_test_fake',
    STRIPE_PUBLISHABLE_KEY: 'pk_test_fake',
    STRIPE_WEBHOOK_SECRET: 'whsec_fake',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../data/media', import.meta.url)),
    TERMS_URL: 'https://preen.example/terms',
    PRIVACY_URL: 'https://preen.example/privacy',
    SUPPORT_EMAIL: 'support@preen.example',
    ...environment,
    HOST: '127.0.0.1',
    PORT: port,
  });
}
