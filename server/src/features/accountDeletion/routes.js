import {deleteAccount} from './deleteAccount.js';
import {previewDeletion} from './previewDeletion.js';
import {deletionPreviewSchema, deletionQuerySchema} from './schemas.js';

export const accountDeletionRoutes = [
  {
    method: 'get',
    path: '/me/deletion-preview',
    operationId: 'previewAccountDeletion',
    summary: "List the consequences of deleting the caller's account",
    response: deletionPreviewSchema,
    handle: (dependencies, {caller}) => previewDeletion(dependencies, {caller}),
  },
  {
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the caller's account",
    access: 'session',
    query: deletionQuerySchema,
    handle: (dependencies, {caller, query}) =>
      deleteAccount(dependencies, {caller, ...query}),
  },
];
