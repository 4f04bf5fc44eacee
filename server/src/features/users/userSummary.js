import {buildPhotoUrl} from '../media/mediaUrls.js';

/** The columns of `table` (users, or an alias of it) that any user may see. */
export function pickUserSummaryColumns(table) {
  const {id, role, handle, displayName, avatarKey} = table;
  return {id, role, handle, displayName, avatarKey};
}

/** Returns null for a null `user`, such as the client of a deleted account. */
export function serializeUserSummary(config, user) {
  if (!user) {
    return null;
  }
  const {id, role, handle, displayName, avatarKey} = user;
  return {
    id,
    role,
    handle,
    displayName,
    avatarUrl: buildPhotoUrl(config, avatarKey, 'thumbnail'),
  };
}
