import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

// Logs must hold no search text, coordinates or client addresses. URLs and error messages can
// quote them, so only the fields listed here are written.

export interface LogStream {
  write(line: string): void;
}

function serializeError(error: FastifyError): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  const stackFrames = error.stack?.replace(error.message, '').split('\n').slice(1) ?? [];
  const code = error.code ?? (error.cause as NodeJS.ErrnoException | undefined)?.code;
  return { type: error.name, code, message: '[redacted]', stack: stackFrames.join('\n') };
}

/** Replaces the warnings that Fastify writes, with the URL, even when request logging is off. */
class PrivateLogController extends LogController {
  override replyAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn('The reply was already sent');
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn('The headers were already sent');
  }
}

export function createLoggingOptions(
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: {
      stream,
      serializers: { err: serializeError, req: ({ method }) => ({ method }) },
    },
    logController: new PrivateLogController({ disableRequestLogging: true }),
  };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
}
