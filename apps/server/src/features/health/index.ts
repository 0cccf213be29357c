import { healthSchema } from '@recycling/core/http/health';
import { lt, sql } from 'drizzle-orm';
import * as z from 'zod';

import { rateCounters } from '../../platform/tables';
import type { Feature } from '../feature';

export const healthFeature: Feature = {
  routes(api, services) {
    // Never limited, so that they answer without the database and under any probing.
    const config = { access: 'open', rateLimit: false } as const;

    api.get(
      '/health',
      {
        config,
        schema: {
          summary: 'Liveness, and the state of recognition',
          response: { 200: healthSchema },
        },
      },
      () => ({
        recognition: services.recogniser.status(),
        demo: services.demo,
      })
    );

    api.get(
      '/ready',
      {
        config,
        schema: {
          summary: 'Readiness: 503 while the database is away',
          response: { 200: z.object({ ready: z.boolean() }) },
        },
      },
      async () => {
        await services.database.query('select 1');
        return { ready: true };
      }
    );
  },
  jobs: [
    {
      name: 'tidy-database',
      cron: '17 * * * *',
      async run({ db, database }) {
        await db
          .delete(rateCounters)
          .where(lt(rateCounters.expiresAt, sql`now()`));
        // The embedded engine has no autovacuum.
        if (database.engine === 'embedded')
          await database.query('vacuum analyze');
      },
    },
  ],
};
