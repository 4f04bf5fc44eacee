import {z} from '@hono/zod-openapi';

import {rejectUpload} from './rejectUpload.js';
import {
  mediaFileParamsSchema,
  signatureQuerySchema,
  uploadQuerySchema,
  uploadSchema,
} from './schemas.js';
import {servePrivateMedia, servePublicMedia} from './serveMedia.js';
import {uploadMedia} from './uploadMedia.js';

const BINARY_SCHEMA = {type: 'string', format: 'binary'};
const FILE_CONTENT = {
  'image/jpeg': {schema: BINARY_SCHEMA},
  'video/mp4': {schema: BINARY_SCHEMA},
};
const FILE_RESPONSES = {
  200: {description: 'The file', content: FILE_CONTENT},
  206: {description: 'The requested byte range', content: FILE_CONTENT},
};

export const mediaRoutes = [
  {
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload photos, or a video for a post',
    access: 'session',
    query: uploadQuerySchema,
    openApi: {
      description:
        'Fails with 413 `photo_too_large`, `video_too_large` or `video_too_long`, 415 `unsupported_media`, or 503 `storage_unavailable`.',
      requestBody: {
        required: true,
        content: {
          'multipart/form-data': {
            schema: {
              type: 'object',
              properties: {file: BINARY_SCHEMA},
              required: ['file'],
            },
          },
        },
      },
    },
    response: z.object({items: z.array(uploadSchema)}),
    status: 201,
    async handle(dependencies, {caller, query, context}) {
      const request = context.env.incoming;
      try {
        await dependencies.rateLimiter.consumePoint(
          'uploadsPerUser',
          caller.accountId,
        );
        return await uploadMedia(dependencies, {caller, request, ...query});
      } catch (error) {
        if (request.readable) {
          return rejectUpload(dependencies, {context, error});
        }
        throw error;
      }
    },
  },
  {
    method: 'get',
    path: '/media/{key}/{fileName}',
    operationId: 'getPublicMedia',
    summary: 'Download a post or profile photo, or a video',
    access: 'public',
    params: mediaFileParamsSchema,
    openApi: {responses: FILE_RESPONSES},
    handle: (dependencies, {params, context}) =>
      servePublicMedia(dependencies, {context, ...params}),
  },
  {
    method: 'get',
    path: '/media/private/{key}/{fileName}',
    operationId: 'getPrivateMedia',
    summary: 'Download a message image through its signed URL',
    access: 'public',
    params: mediaFileParamsSchema,
    query: signatureQuerySchema,
    openApi: {responses: FILE_RESPONSES},
    handle: (dependencies, {params, query, context}) =>
      servePrivateMedia(dependencies, {context, ...params, ...query}),
  },
];
