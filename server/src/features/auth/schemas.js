import {z} from '@hono/zod-openapi';

import {countryCodeSchema, createTextSchema} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';

export const codeRequestSchema = z.object({
  identifier: createTextSchema(LIMITS.maxEmailLength),
  countryCode: countryCodeSchema.optional(),
});

export const codeAttemptSchema = codeRequestSchema.extend({
  code: z.string().trim().length(LIMITS.signInCodeLength),
});

export const sessionSchema = z
  .object({token: z.string(), hasProfile: z.boolean()})
  .openapi('Session');
