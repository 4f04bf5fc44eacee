import {z} from '@hono/zod-openapi';

import {getCurrentUser, getUser} from './getProfile.js';
import {
  checkHandleAvailability,
  createProfile,
  updateProfile,
} from './saveProfile.js';
import {
  currentUserSchema,
  handleAvailabilitySchema,
  handleSchema,
  profileCreationSchema,
  profileUpdateSchema,
  userSchema,
} from './schemas.js';
import {idParamsSchema} from '../../http/schemas.js';

export const userRoutes = [
  {
    method: 'post',
    path: '/me',
    operationId: 'createProfile',
    summary: "Create the caller's profile",
    access: 'session',
    body: profileCreationSchema,
    response: currentUserSchema,
    status: 201,
    handle: (dependencies, {caller, body}) =>
      createProfile(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: "Get the caller's profile",
    access: 'session',
    response: currentUserSchema,
    handle: (dependencies, {caller}) =>
      getCurrentUser(dependencies, caller.accountId),
  },
  {
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: "Change the caller's profile",
    body: profileUpdateSchema,
    response: currentUserSchema,
    handle: (dependencies, {caller, body}) =>
      updateProfile(dependencies, {caller, ...body}),
  },
  {
    method: 'get',
    path: '/handles/{handle}',
    operationId: 'checkHandleAvailability',
    summary: 'Check whether the caller can take a handle',
    access: 'session',
    params: z.object({handle: handleSchema}),
    response: handleAvailabilitySchema,
    handle: (dependencies, {caller, params}) =>
      checkHandleAvailability(dependencies, {caller, handle: params.handle}),
  },
  {
    method: 'get',
    path: '/users/{id}',
    operationId: 'getUser',
    summary: "Get a user's public profile",
    params: idParamsSchema,
    response: userSchema,
    handle: (dependencies, {caller, params}) =>
      getUser(dependencies, {caller, userId: params.id}),
  },
];
