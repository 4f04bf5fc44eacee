import {normalizeIdentifier} from './identifiers.js';
import {
  codeAttemptSchema,
  codeRequestSchema,
  sessionSchema,
} from './schemas.js';
import {revokeSession, signInAccount} from './sessions.js';
import {consumeSignInCode, sendSignInCode} from './signInCodes.js';
import {computeKeyedHash} from '../../hashing.js';
import {getClientAddress} from '../../http/clientAddress.js';

function limitByAddress({config, rateLimiter}, context, ruleName) {
  const address = getClientAddress(context, config.trustedProxyCount);
  return rateLimiter.consumePoint(ruleName, computeKeyedHash(config, address));
}

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/request',
    operationId: 'requestSignInCode',
    summary: 'Send a sign-in code to an e-mail address or phone number',
    access: 'public',
    body: codeRequestSchema,
    async handle(dependencies, {body, context}) {
      const identifier = normalizeIdentifier(body);
      await limitByAddress(dependencies, context, 'codeRequestsPerIp');
      await sendSignInCode(dependencies, identifier);
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: codeAttemptSchema,
    response: sessionSchema,
    async handle(dependencies, {body, context}) {
      const identifier = normalizeIdentifier(body);
      await limitByAddress(dependencies, context, 'codeAttemptsPerIp');
      await consumeSignInCode(dependencies, {identifier, code: body.code});
      return signInAccount(dependencies, identifier);
    },
  },
  {
    method: 'delete',
    path: '/auth/session',
    operationId: 'revokeSession',
    summary: 'Sign out',
    access: 'session',
    handle: (dependencies, {caller}) =>
      revokeSession(dependencies, caller.sessionId),
  },
];
