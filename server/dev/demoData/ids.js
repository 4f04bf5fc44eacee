import {hash} from 'node:crypto';

/** Returns a UUID that depends only on `nameParts`. */
export function deriveId(...nameParts) {
  return hash('md5', nameParts.join(':')).replace(
    /(.{8})(.{4}).(.{3}).(.{3})(.{12})/,
    '$1-$2-4$3-8$4-$5',
  );
}

export function deriveUserId(handle) {
  return deriveId('user', handle);
}

export function deriveAccountId(handle) {
  return deriveId('account', handle);
}
