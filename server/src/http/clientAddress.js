import {getConnInfo} from '@hono/node-server/conninfo';

/**
 * Returns the caller's IP address. Only the last `trustedProxyCount` entries of
 * X-Forwarded-For come from the operator's proxies; a caller can forge the rest.
 */
export function getClientAddress(context, trustedProxyCount) {
  const forwardedAddresses =
    context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [
    ...forwardedAddresses,
    getConnInfo(context).remote.address,
  ];
  return addresses[
    Math.max(0, addresses.length - 1 - trustedProxyCount)
  ].trim();
}
