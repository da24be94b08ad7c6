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

export function createLoggingOptions(
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: {
      stream,
      serializers: { err: serializeError, req: ({ method }) => ({ method }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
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
