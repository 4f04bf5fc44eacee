import {OpenAPIHono} from '@hono/zod-openapi';

import {accountDeletionRoutes} from './features/accountDeletion/routes.js';
import {appointmentRoutes} from './features/appointments/routes.js';
import {authRoutes} from './features/auth/routes.js';
import {businessRoutes} from './features/businesses/routes.js';
import {calendarRoutes} from './features/calendar/routes.js';
import {chatRoutes} from './features/chat/routes.js';
import {commentRoutes} from './features/comments/routes.js';
import {discoveryRoutes} from './features/discovery/routes.js';
import {feedRoutes} from './features/feed/routes.js';
import {followRoutes} from './features/follows/routes.js';
import {localityRoutes} from './features/localities/routes.js';
import {mediaRoutes} from './features/media/routes.js';
import {notificationRoutes} from './features/notifications/routes.js';
import {paymentRoutes} from './features/payments/routes.js';
import {postRoutes} from './features/posts/routes.js';
import {reviewRoutes} from './features/reviews/routes.js';
import {safetyRoutes} from './features/safety/routes.js';
import {serviceRoutes} from './features/services/routes.js';
import {sharingRoutes} from './features/sharing/routes.js';
import {slotRoutes} from './features/slots/routes.js';
import {systemRoutes} from './features/system/routes.js';
import {teamRoutes} from './features/teams/routes.js';
import {userRoutes} from './features/users/routes.js';
import {createErrorHandler} from './http/errorHandler.js';
import {convertZodError, NotFoundError} from './http/errors.js';
import {mountRoute} from './http/mountRoute.js';

const ROUTES = [
  systemRoutes,
  authRoutes,
  userRoutes,
  accountDeletionRoutes,
  mediaRoutes,
  localityRoutes,
  discoveryRoutes,
  businessRoutes,
  serviceRoutes,
  teamRoutes,
  slotRoutes,
  appointmentRoutes,
  calendarRoutes,
  paymentRoutes,
  reviewRoutes,
  notificationRoutes,
  feedRoutes,
  postRoutes,
  commentRoutes,
  followRoutes,
  sharingRoutes,
  chatRoutes,
  safetyRoutes,
].flat();

function throwValidationError(result) {
  if (!result.success) {
    throw convertZodError(result.error);
  }
}

export function createApp(
  dependencies,
  {extraRoutes = [], middleware = []} = {},
) {
  const app = new OpenAPIHono({defaultHook: throwValidationError});
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(context => {
    throw new NotFoundError(
      'route',
      `${context.req.method} ${context.req.path}`,
    );
  });
  for (const handler of middleware) {
    app.use(handler);
  }
  for (const route of [...ROUTES, ...extraRoutes]) {
    mountRoute(app, dependencies, route);
  }
  return app;
}
