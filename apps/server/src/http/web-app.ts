import path from 'node:path';

import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../platform/errors';
import { WEB_APP_DIR } from '../platform/paths';
import type { Settings } from '../platform/settings';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build. Its policy lets the page call no host but this one and the operator's map tiles. */
export async function serveWebApp(
  web: FastifyInstance,
  settings: Settings
): Promise<void> {
  const tileHost = settings.MAP_TILE_URL?.match(
    /^https?:\/\/[^/]+/
  )?.[0].replace('{s}', '*');
  const local = ["'self'", 'blob:', 'data:'];
  await web.register(helmet, {
    // TLS is the proxy's business, and plain HTTP must work on a local network.
    strictTransportSecurity: false,
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: tileHost ? [...local, tileHost] : local,
        connectSrc: local,
        mediaSrc: local,
        fontSrc: local,
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await web.register(serveFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'allow',
    suppressWarning: true,
  });
  web.addHook('onSend', async (request, reply) => {
    const neverChanges =
      reply.statusCode === 200 &&
      HAS_CONTENT_HASH.test(request.url.replace(/\?.*/, ''));
    void reply.header(
      'cache-control',
      neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache'
    );
  });
  web.setNotFoundHandler((request, reply) => {
    const pathname = request.url.replace(/\?.*/, '');
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) &&
      !/^\/api(\/|$)/.test(pathname) &&
      !path.extname(pathname);
    if (!isScreen) throw notFound('This route');
    return reply.sendFile('index.html');
  });
}
