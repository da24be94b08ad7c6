import { HTTP_STATUS_BY_ERROR_CODE } from '@child-travel-time/contract/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('body_too_large', message);
  }
  if (statusCode < 500) {
    return new ApiError('invalid_request', message);
  }
  if (statusCode === 503) {
    return new ApiError('unavailable', 'The request timed out.', { cause: error });
  }
  return new ApiError('internal_error', 'The server failed to handle the request.', {
    cause: error,
  });
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, cause } = convertToApiError(error);
  if (cause) {
    request.log.error({ err: cause }, message);
  }
  reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message });
}
