import {z} from '@hono/zod-openapi';

import {roleEnum} from '../../db/schema/accounts.js';
import {optionalPhoneInputSchema} from '../../http/phoneNumbers.js';
import {
  countryCodeSchema,
  createOptionalTextSchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
  nameSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';

const roleSchema = z.enum(roleEnum.enumValues);

/** Accepts a handle in any case, with or without its leading @. */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(handle => handle.replace(/^@/, ''))
  .min(LIMITS.minHandleLength)
  .max(LIMITS.maxHandleLength)
  .regex(new RegExp(LIMITS.handlePattern));

export const profileCreationSchema = z.object({
  role: roleSchema,
  handle: handleSchema,
  displayName: nameSchema,
  avatarKey: mediaKeySchema.nullish(),
});

export const profileUpdateSchema = profileCreationSchema.partial().extend({
  bio: createOptionalTextSchema(LIMITS.maxBioLength),
  phone: optionalPhoneInputSchema,
  countryCode: countryCodeSchema.optional(),
  hasAnsweredPhonePrompt: z.boolean().optional(),
});

const summaryShape = {
  id: idSchema,
  role: roleSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.url().nullable(),
};

const profileShape = {
  ...summaryShape,
  bio: z.string().nullable(),
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  createdAt: instantSchema,
  business: z
    .object({
      id: idSchema,
      name: z.string(),
      timezone: z.string(),
      isOwner: z.boolean(),
    })
    .nullable(),
};

export const userSummarySchema = z.object(summaryShape).openapi('UserSummary');

export const userSchema = z
  .object({...profileShape, isFollowing: z.boolean(), isBlocked: z.boolean()})
  .openapi('User');

export const currentUserSchema = z
  .object({
    ...profileShape,
    authId: idSchema,
    identifier: z.string(),
    formattedIdentifier: z.string(),
    phone: z.string().nullable(),
    hasAnsweredPhonePrompt: z.boolean(),
    teamMemberId: idSchema.nullable(),
  })
  .openapi('CurrentUser');

export const handleAvailabilitySchema = z.object({
  handle: z.string(),
  isAvailable: z.boolean(),
});
