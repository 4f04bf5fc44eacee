import {z} from '@hono/zod-openapi';

import {weeklyHoursInputSchema, weeklyHoursSchema} from './hoursSchemas.js';
import {CURRENCIES} from '../../currencies.js';
import {phoneInputSchema} from '../../http/phoneNumbers.js';
import {
  allowNull,
  categorySchema,
  countryCodeSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
  nameSchema,
} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {TIMEZONE_NAMES} from '../../time.js';
import {
  coordinateQuerySchema,
  latitudeSchema,
  longitudeSchema,
} from '../localities/schemas.js';
import {photoUrlsSchema} from '../media/schemas.js';
import {serviceSchema} from '../services/schemas.js';
import {userSummarySchema} from '../users/schemas.js';

function requireCoordinatePair(schema) {
  return schema.refine(
    ({lat, lng}) => (lat === undefined) === (lng === undefined),
    {
      path: ['lat'],
      params: {code: 'incomplete_coordinates'},
      message: 'lat and lng must be given together',
    },
  );
}

const timezoneSchema = z.string().refine(name => TIMEZONE_NAMES.has(name), {
  params: {code: 'invalid_timezone'},
  message: 'must be an IANA time zone name, such as America/New_York',
});

const emailSchema = createOptionalTextSchema(LIMITS.maxEmailLength).refine(
  email => !email || z.regexes.email.test(email),
  {params: {code: 'invalid_email'}, message: 'must be an e-mail address'},
);

const businessInputSchema = z.object({
  name: nameSchema,
  categories: z
    .array(categorySchema)
    .min(1)
    .overwrite(categories => [...new Set(categories)]),
  address: createTextSchema(LIMITS.maxAddressLength),
  phone: phoneInputSchema,
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  countryCode: countryCodeSchema
    .optional()
    .describe('A hint for geocoding address'),
  timezone: timezoneSchema.optional(),
  currency: z
    .string()
    .toUpperCase()
    .refine(currency => Object.hasOwn(CURRENCIES, currency), {
      params: {code: 'unsupported_currency'},
      message: `must be one of ${Object.keys(CURRENCIES).join(', ')}`,
    })
    .optional(),
  description: createOptionalTextSchema(LIMITS.maxDescriptionLength),
  email: emailSchema,
  coverKey: mediaKeySchema.nullish(),
  hours: weeklyHoursInputSchema.optional(),
  minNoticeMinutes: z.int().min(0).max(LIMITS.maxMinNoticeMinutes).optional(),
});

export const businessCreationSchema =
  requireCoordinatePair(businessInputSchema);

export const businessUpdateSchema = requireCoordinatePair(
  businessInputSchema.partial(),
);

const OPTIONAL_PARAMETER = {param: {required: false}};

export const businessQuerySchema = requireCoordinatePair(
  z.object({
    lat: coordinateQuerySchema.shape.lat.optional().openapi(OPTIONAL_PARAMETER),
    lng: coordinateQuerySchema.shape.lng.optional().openapi(OPTIONAL_PARAMETER),
  }),
);

const ownerFieldsSchema = z.object({
  coverKey: z.string().nullable(),
  minNoticeMinutes: z.int(),
  isCurrencyFixed: z.boolean(),
  stripeAccountId: z.string().nullable(),
  canReceiveTransfers: z.boolean(),
  payoutStatus: z.enum(['not_started', 'pending', 'active']),
  checklist: z.array(
    z.object({
      step: z.enum(['hours', 'service', 'staff', 'cover', 'description']),
      isRequired: z.boolean().describe('Whether the listing depends on it'),
      isDone: z.boolean(),
    }),
  ),
});

export const businessSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema.nullable(),
    name: z.string(),
    description: z.string().nullable(),
    categories: z.array(categorySchema),
    cover: allowNull(photoUrlsSchema),
    address: z.string(),
    localityName: z.string().nullable(),
    countryCode: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    distanceKm: z.number().nullable(),
    phone: z.string().nullable(),
    formattedPhone: z.string().nullable().describe('phone in national format'),
    email: z.string().nullable(),
    timezone: z.string(),
    currency: z.string(),
    hours: weeklyHoursSchema,
    openState: z.object({
      isOpen: z.boolean(),
      opensAt: instantSchema.nullable(),
      closesAt: instantSchema.nullable(),
    }),
    minPriceCents: z.int().nullable(),
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    services: z.array(serviceSchema),
    staff: z.array(userSummarySchema),
    shareUrl: z.url(),
    isListed: z.boolean(),
    isClosed: z
      .boolean()
      .describe("The owner's account is suspended or deleted"),
    isBookable: z.boolean().describe('Whether the caller can book'),
    isOwner: z.boolean(),
    canContactOwner: z
      .boolean()
      .describe('Whether the caller can follow and message the owner'),
    isFollowing: z.boolean().describe('Whether the caller follows the owner'),
    ...ownerFieldsSchema.partial().shape,
  })
  .openapi('Business', {
    description: 'Only the owner receives the optional fields.',
  });
