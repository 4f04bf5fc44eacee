import {createHmac} from 'node:crypto';

export function computeKeyedHash(config, value) {
  return createHmac('sha256', config.secretKey)
    .update(value)
    .digest('base64url');
}
