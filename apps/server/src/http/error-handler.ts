import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError, rootCause } from '../platform/errors';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// Socket faults, and PostgreSQL's classes for connections, resources, shutdown and I/O.
const OUTAGE =
  /^(E(CONN|HOST|NET|AI_)\w+|EPIPE|ETIMEDOUT|ENOTFOUND|(08|53|57|58)\w{3})$/;
// pg gives these no code.
const LOST_CONNECTION =
  /connection (terminated|error)|timeout exceeded when trying to connect/i;
// A unique or foreign key that a simultaneous request got to first.
const LOST_RACE = /^2350[35]$/;

const CODE_OF_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

function toApiError(error: FastifyError): ApiError {
  const { code = '', message } = rootCause(error);
  if (DISK_FULL.test(code)) {
    return new ApiError(503, {
      code: 'storage_full',
      message:
        'The server has run out of space. Nothing was saved; try again later.',
    });
  }
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(
      (fault) =>
        `${fault.instancePath.slice(1).replaceAll('/', '.') || error.validationContext}: ${fault.message}`
    );
    return new ApiError(400, {
      code: 'invalid_request',
      message: faults.slice(0, 5).join('; '),
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, {
      code: CODE_OF_STATUS[error.statusCode] ?? 'invalid_request',
      message: error.message,
    });
  }
  if (LOST_RACE.test(code)) {
    return new ApiError(409, {
      code: 'conflict',
      message: 'Something changed at the same moment. Try again.',
    });
  }
  if (OUTAGE.test(code) || LOST_CONNECTION.test(message)) {
    return new ApiError(503, {
      code: 'database_unavailable',
      message: 'The database cannot be reached. Try again shortly.',
    });
  }
  return new ApiError(500, {
    code: 'internal_error',
    message: 'Something went wrong on the server.',
  });
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { statusCode, body } = toApiError(error);
  if (statusCode >= 500)
    request.log.error(
      { err: error, route: request.routeOptions.url },
      body.message
    );
  void reply
    .code(statusCode)
    .type('application/json')
    .send(JSON.stringify(body));
}
