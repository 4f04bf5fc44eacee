import {deleteStaleSignInCodes} from './signInCodes.js';
import {HOUR_MS} from '../../time.js';

export const authTasks = {
  deleteStaleSignInCodes: {run: deleteStaleSignInCodes, intervalMs: HOUR_MS},
};
