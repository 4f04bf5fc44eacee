import {z} from '@hono/zod-openapi';

import {createPageSchema} from '../../http/pagination.js';
import {idSchema} from '../../http/schemas.js';
import {userSummarySchema} from '../users/schemas.js';

/** The business at which a user is staff. */
export const userBusinessSchema = z
  .object({id: idSchema, name: z.string()})
  .nullable();

export const userListPageSchema = createPageSchema(
  z
    .object({
      ...userSummarySchema.shape,
      business: userBusinessSchema,
      followerCount: z.int(),
      isFollowing: z.boolean(),
    })
    .openapi('UserListItem'),
);
