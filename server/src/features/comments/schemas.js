import {z} from '@hono/zod-openapi';

import {createTextSchema, idSchema, instantSchema} from '../../http/schemas.js';
import {LIMITS} from '../../limits.js';
import {userSummarySchema} from '../users/schemas.js';

export const commentCreationSchema = z.object({
  id: idSchema,
  body: createTextSchema(LIMITS.maxCommentLength),
  replyToCommentId: idSchema
    .nullish()
    .describe(
      "Notifies that comment's author, if the comment is still on the post",
    ),
});

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    authorId: idSchema,
    author: userSummarySchema,
    body: z.string(),
    createdAt: instantSchema,
    canDelete: z.boolean(),
    isByPostAuthor: z.boolean(),
    isByProfessional: z
      .boolean()
      .describe(
        "By the linked service's staff member or, without one, by a professional who wrote the post",
      ),
  })
  .openapi('Comment');
