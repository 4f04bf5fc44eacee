import {z} from 'zod';

const httpUrlSchema = z.url({protocol: /^https?$/});
const integerSchema = z.coerce.number().int().min(0);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.max(65535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  DATABASE_POOL_SIZE: integerSchema.min(4).default(16),
  DATABASE_QUERY_TIMEOUT_MS: integerSchema.min(1000).default(30_000),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string(),
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_TOKEN: z.string().optional(),
  STRIPE_SECRET_KEY: z.string(),
  STRIPE_PUBLISHABLE_KEY: z.string(),
  STRIPE_WEBHOOK_SECRET: z.string(),
  OPERATOR_FEE_BASIS_POINTS: integerSchema.max(10_000).default(0),
  MEDIA_DIRECTORY: z.string().default('data/media'),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: httpUrlSchema.optional(),
  TERMS_URL: httpUrlSchema,
  PRIVACY_URL: httpUrlSchema,
  SUPPORT_EMAIL: z.email(),
});

const s3EnvironmentSchema = environmentSchema.extend({
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export class ConfigError extends Error {}

function parseEnvironment(environment) {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const schema = variables.S3_BUCKET ? s3EnvironmentSchema : environmentSchema;
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path: [name], message}) =>
    variables[name] === undefined
      ? `${name} is missing`
      : `${name} is invalid (${message})`,
  );
  throw new ConfigError(`Invalid environment: ${problems.join('; ')}`);
}

/** Throws a ConfigError that names every missing or invalid variable. */
export function loadConfig(environment) {
  const variables = parseEnvironment(environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseQueryTimeoutMs: variables.DATABASE_QUERY_TIMEOUT_MS,
    secretKey: variables.SECRET_KEY,
    smtp: {url: variables.SMTP_URL, from: variables.MAIL_FROM},
    sms: {url: variables.SMS_GATEWAY_URL, token: variables.SMS_GATEWAY_TOKEN},
    stripe: {
      secretKey: variables.STRIPE_SECRET_KEY,
      publishableKey: variables.STRIPE_PUBLISHABLE_KEY,
      webhookSecret: variables.STRIPE_WEBHOOK_SECRET,
      feeBasisPoints: variables.OPERATOR_FEE_BASIS_POINTS,
    },
    mediaDirectory: variables.MEDIA_DIRECTORY,
    s3: variables.S3_BUCKET && {
      bucket: variables.S3_BUCKET,
      region: variables.S3_REGION,
      endpoint: variables.S3_ENDPOINT,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
    termsUrl: variables.TERMS_URL,
    privacyUrl: variables.PRIVACY_URL,
    supportEmail: variables.SUPPORT_EMAIL,
  };
}
