import {deleteMediaFiles, deleteUnattachedUploads} from './deleteUploads.js';
import {deleteStaleTemporaryDirectories} from './temporaryDirectories.js';
import {HOUR_MS} from '../../time.js';

export const mediaTasks = {
  deleteMediaFiles: {run: deleteMediaFiles},
  deleteUnattachedUploads: {run: deleteUnattachedUploads, intervalMs: HOUR_MS},
  deleteStaleTemporaryDirectories: {
    run: deleteStaleTemporaryDirectories,
    intervalMs: HOUR_MS,
  },
};
