import { ApiError } from '@ride/core/api/ApiError';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

/** Also the response for a row that exists but that the user may not see. */
export function createNotFoundError(description: string): ApiError {
  return new ApiError(404, 'not_found', `${description} does not exist`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** A DrizzleQueryError's message lists the query's parameters, which can be tokens or positions. */
export function getLoggableError(error: unknown): { name: string; message: string; stack?: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error
    ? { name: cause.name, message: cause.message, stack: cause.stack }
    : { name: 'Error', message: String(cause) };
}

const DISK_FULL_SQLSTATE = '53100';

/** Photos and uploads fill the storage directory, and tracks fill PostgreSQL. */
function isDiskFullError(error: FastifyError): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code === DISK_FULL_SQLSTATE : error.code === 'ENOSPC';
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const statusCode = error.statusCode ?? 500;
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', error.message);
  return isDiskFullError(error)
    ? new ApiError(507, 'storage_full', 'the server has no storage space left')
    : new ApiError(500, 'internal_error', 'the request failed on the server');
}

/** Gives every failure the contract's error format. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ error: getLoggableError(error) }, 'request failed');
  void reply.status(statusCode).send({ error: { code, message } });
}
