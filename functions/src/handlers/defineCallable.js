import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { createRequestCounter } from '../services/rateLimits.js';
import { ServiceError } from '../services/ServiceError.js';
import { assertPaidTier, readSignedInUser } from '../services/users.js';
import { getClientAddress } from './getClientAddress.js';

const MAX_REQUEST_BYTES = 2_000_000;
export const CALL_LIMIT = { name: 'callsPerFunction', maxCount: 600, windowSeconds: 60 };

function assertRequestSize({ rawBody }) {
  if (rawBody?.length > MAX_REQUEST_BYTES) {
    const message = `The request has ${rawBody.length} bytes; the limit is ${MAX_REQUEST_BYTES}`;
    throw new ServiceError('invalid-argument', 'invalidInput', message);
  }
}

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (!result.success) {
    throw new ServiceError('invalid-argument', 'invalidInput', z.prettifyError(result.error));
  }
  return result.data;
}

function convertError(error) {
  if (error instanceof ServiceError) {
    if (error.reason === 'notConfigured') logger.warn(error.message);
    return new HttpsError(error.code, error.message, { ...error.details, reason: error.reason });
  }
  logger.error('Callable failed', { stack: error.stack });
  return new HttpsError('internal', 'Unexpected server error', { reason: 'unexpected' });
}

/**
 * Declares a callable that checks the caller, validates the input and maps errors.
 * @param {object} definition
 * @param {'member' | 'paid' | 'public'} [definition.access] Who may call it.
 * @param {z.ZodType} [definition.schema] Shape of the input.
 * @param {object} [definition.options] Runtime options, such as `memory` and `timeoutSeconds`.
 * @param {Function} definition.handler `(dependencies, { user, input, token, clientAddress })`
 */
export function defineCallable({
  access = 'member',
  schema = z.object({}),
  options = {},
  handler,
}) {
  return (dependencies) => {
    const countRequest = createRequestCounter(dependencies, CALL_LIMIT);
    return onCall(options, async ({ auth, data, rawRequest }) => {
      try {
        const clientAddress = getClientAddress(rawRequest);
        countRequest(auth?.uid ?? clientAddress);
        assertRequestSize(rawRequest);
        const user = access === 'public' ? null : await readSignedInUser(dependencies, auth);
        if (access === 'paid') assertPaidTier(dependencies, user);
        return await handler(dependencies, {
          user,
          input: parseInput(schema, data),
          token: auth?.token,
          clientAddress,
        });
      } catch (error) {
        throw convertError(error);
      }
    });
  };
}
