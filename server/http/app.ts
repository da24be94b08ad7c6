import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { ApiError } from '../apiError';
import type { Config } from '../config';
import { ENGINE_TIMEOUT_MS, type Engines } from '../engineTypes';
import { registerEndpoints } from './endpoints';
import { sendError } from './errorHandler';
import { createLoggingOptions, logResponse, type LogStream } from './logging';
import { OPENAPI_OPTIONS } from './openApi';

const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10_000;
const RATE_LIMIT_CLIENT_COUNT = 100_000;

/** Closing waits for open connections, so one that is busy now must not be kept alive after. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('Connection', 'close');
    }
  });
}

export async function buildApp(
  config: Config,
  engines: Engines,
  logStream: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLoggingOptions(logStream),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    handlerTimeout: ENGINE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No endpoint has this method and path.');
  });
  app.addHook('onResponse', logResponse);
  app.addHook('onClose', () => engines.close());
  disableKeepAliveOnClose(app);

  await app.register(swagger, OPENAPI_OPTIONS);
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    cache: RATE_LIMIT_CLIENT_COUNT,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `Over ${max} requests per minute. Retry in ${after}.`),
  });
  registerEndpoints(app, engines, config.API_KEYS);
  return app;
}
