import {z} from '@hono/zod-openapi';

export const photoUrlsSchema = z
  .object({thumbnail: z.url(), feed: z.url(), full: z.url()})
  .openapi('PhotoUrls');
