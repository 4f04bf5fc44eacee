import {z} from '@hono/zod-openapi';

import {loadBusinessPage} from './businessPage.js';
import {loadPostPage} from './postPage.js';
import {buildNotFoundPage, renderPage} from './renderPage.js';
import {idSchema} from '../../http/schemas.js';

const HTML_CONTENT = {'text/html': {schema: {type: 'string'}}};

function definePageRoute({loadPage, notFoundTitle, ...route}) {
  return {
    ...route,
    method: 'get',
    access: 'public',
    // Any string, so that a truncated link gets the 404 page and not a JSON error.
    params: z.object({id: z.string()}),
    openApi: {
      responses: {
        200: {description: 'The share page', content: HTML_CONTENT},
        404: {
          description: 'The page for an unavailable subject',
          content: HTML_CONTENT,
        },
      },
    },
    async handle(dependencies, {params, context}) {
      const {data: id} = idSchema.safeParse(params.id);
      const page = id && (await loadPage(dependencies, id));
      if (!page) {
        return renderPage(context, buildNotFoundPage(notFoundTitle));
      }
      const url = dependencies.config.publicUrl + context.req.path;
      return renderPage(context, {...page, url});
    },
  };
}

export const sharingRoutes = [
  definePageRoute({
    path: '/p/{id}',
    operationId: 'getPostPage',
    summary: "Get a post's share page",
    loadPage: loadPostPage,
    notFoundTitle: 'This look isn’t available',
  }),
  definePageRoute({
    path: '/b/{id}',
    operationId: 'getBusinessPage',
    summary: "Get a business's share page",
    loadPage: loadBusinessPage,
    notFoundTitle: 'This provider isn’t available',
  }),
];
