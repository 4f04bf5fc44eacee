import {z} from '@hono/zod-openapi';

import {MEDIA_FILE_NAMES} from './storageNames.js';
import {mediaPurposeEnum, mediaTypeEnum} from '../../db/schema/media.js';
import {mediaKeySchema} from '../../http/schemas.js';

export const photoUrlsSchema = z
  .object({thumbnail: z.url(), feed: z.url(), full: z.url()})
  .openapi('PhotoUrls');

export const uploadQuerySchema = z.object({
  purpose: z.enum(mediaPurposeEnum.enumValues),
});

export const uploadSchema = z
  .object({
    key: mediaKeySchema,
    type: z.enum(mediaTypeEnum.enumValues),
    url: z.url(),
    width: z.int(),
    height: z.int(),
    durationMs: z.int().nullable(),
  })
  .openapi('Upload');

export const mediaFileParamsSchema = z.object({
  key: mediaKeySchema,
  fileName: z.enum(MEDIA_FILE_NAMES),
});

export const signatureQuerySchema = z
  .object({expires: z.string(), signature: z.string()})
  .partial();
