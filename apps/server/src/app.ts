import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { createViewerLookup } from './features/accounts/sessions';
import { FEATURES } from './features/all';
import type { Services } from './features/feature';
import { enforceAccess } from './http/access';
import type { Api } from './http/api';
import { acceptBodies, MAX_JSON_BYTES } from './http/bodies';
import { sendError } from './http/error-handler';
import { publishOpenApi } from './http/openapi';
import { limitRates } from './http/rate-limits';
import { serveWebApp } from './http/web-app';

async function serveApi(api: Api, services: Services): Promise<void> {
  api.addHook('onRequest', (_request, reply, done) => {
    void reply
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    done();
  });
  enforceAccess(api, createViewerLookup(services));
  await limitRates(api, services);
  await acceptBodies(api);
  await publishOpenApi(api);
  for (const feature of FEATURES) await feature.routes(api, services);
}

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { settings, log } = services;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines hold the caller's address and the query, with its positions.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  if (log.isLevelEnabled('info')) {
    app.addHook(
      'onResponse',
      async (
        { method, routeOptions, log: requestLog },
        { statusCode, elapsedTime }
      ) =>
        requestLog.info(
          {
            method,
            route: routeOptions.url,
            statusCode,
            ms: Math.round(elapsedTime),
          },
          'Request'
        )
    );
  }
  void app.register((api: Api) => serveApi(api, services), { prefix: '/api' });
  void app.register((web) => serveWebApp(web, settings));
  return app;
}
