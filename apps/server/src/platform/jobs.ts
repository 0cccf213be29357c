import PgBoss from 'pg-boss';

import type { Platform } from './platform';

/** Runs on one instance at each tick of `cron` (UTC). It must be safe to repeat, and catch up after a missed tick. */
export type Job<Context> = {
  name: string;
  cron: string;
  run(context: Context): Promise<void>;
};

export async function startJobs<Context extends Platform>(
  context: Context,
  jobs: readonly Job<Context>[]
): Promise<{ stop(): Promise<void> }> {
  const { database, log } = context;
  const boss = new PgBoss({
    db: { executeSql: database.query },
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 24,
  });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  // Instances that start together would otherwise race to create the same queues.
  await database.exclusively(async () => {
    await boss.start();
    for (const { name, cron } of jobs) {
      await boss.createQueue(name, {
        name,
        policy: 'stately',
        retryLimit: 0,
        expireInMinutes: 10,
      });
      await boss.schedule(name, cron);
    }
  });
  for (const job of jobs) {
    await boss.work(job.name, { pollingIntervalSeconds: 10 }, () =>
      job
        .run(context)
        .catch((err: unknown) =>
          log.error({ err, job: job.name }, 'A job failed')
        )
    );
  }
  return { stop: () => boss.stop({ close: false, timeout: 5_000 }) };
}
