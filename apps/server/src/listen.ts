import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { FEATURES } from './features/all';
import type { Services } from './features/feature';
import { OperatorError, rootCause } from './platform/errors';
import { startJobs } from './platform/jobs';
import { closeServices } from './services';

const SHUTDOWN_GRACE_MS = 15_000;

/** Serves until SIGINT or SIGTERM, then finishes the requests in hand and closes everything. */
export async function listen(services: Services): Promise<void> {
  const { settings, log, print, mailer, recogniser } = services;
  const app = await buildApp(services);
  const jobs = await startJobs(
    services,
    FEATURES.flatMap((feature) => feature.jobs ?? [])
  );
  recogniser.start();
  await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: unknown) => {
      throw new OperatorError(
        `Cannot listen on ${settings.HOST}:${settings.PORT} (${rootCause(error).message}). Set PORT or HOST.`
      );
    });

  const { port } = app.server.address() as AddressInfo;
  const host = settings.HOST.includes(':')
    ? `[${settings.HOST}]`
    : settings.HOST;
  print(`Gamified Recycling is running at http://${host}:${port}`);
  if (mailer.delivery === 'terminal')
    print('SMTP_URL is not set, so sign-in codes are printed here.');

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A connection that was busy when we began would otherwise idle until its keep-alive ran out.
    setInterval(() => app.server.closeIdleConnections(), 100);
    try {
      await Promise.all([app.close(), jobs.stop()]);
      await closeServices(services);
      process.exit(0);
    } catch (err) {
      log.error({ err }, 'Shutdown failed');
      process.exit(1);
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stop()));
}
