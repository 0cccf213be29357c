import type {
  FastifyRateLimitStore,
  FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { batched } from './batcher';
import type { Db } from './database/database';
import { jsonRows, selectRows } from './database/rows';

/** An instance leases this share of a limit at a time, so most requests cost no query and small limits stay exact. */
const LEASE_SHARE = 1 / 50;
const MAX_LEASE = 10_000;

type Ask = { key: string; size: number; windowMs: number };
type Lease = { used: number; upTo: number; expiresAt: number };
type Count = { current: number; ttl: number };

async function takeLeases(db: Db, asks: Ask[]): Promise<Lease[]> {
  const rows = await selectRows<{ key: string; leased: number; ttl: number }>(
    db,
    sql`insert into rate_counters as counter (key, leased, expires_at)
      select key, size, now() + "windowMs" * interval '1 millisecond'
      from ${jsonRows(asks)} as ask(key text, size int, "windowMs" int) order by key
      on conflict (key) do update set
        leased = excluded.leased + case when counter.expires_at > now() then counter.leased else 0 end,
        expires_at = case when counter.expires_at > now() then counter.expires_at else excluded.expires_at end
      returning key, leased, ceil(extract(epoch from expires_at - now()) * 1000)::int as ttl`
  );
  const byKey = new Map(rows.map((row) => [row.key, row]));
  return asks.map(({ key, size }) => {
    const { leased = size, ttl = 0 } = byKey.get(key) ?? {};
    return { used: leased - size, upTo: leased, expiresAt: Date.now() + ttl };
  });
}

/** A store for @fastify/rate-limit whose counts are shared by every instance on the database. */
export function sharedRateStore(db: Db): FastifyRateLimitStoreCtor {
  const takeLease = batched((asks: Ask[]) => takeLeases(db, asks), {
    maxSize: 500,
    concurrency: 1,
  });
  const leases = new LRUCache<string, Lease>({ max: 100_000 });
  const renewals = new Map<string, Promise<unknown>>();

  async function count(
    key: string,
    windowMs: number,
    max: number
  ): Promise<Count> {
    for (;;) {
      const lease = leases.get(key);
      const ttl = (lease?.expiresAt ?? 0) - Date.now();
      if (lease && ttl > 0 && (lease.used < lease.upTo || lease.used >= max)) {
        lease.used += 1;
        return { current: lease.used, ttl };
      }
      if (!renewals.has(key)) {
        const size = Math.min(MAX_LEASE, Math.ceil(max * LEASE_SHARE));
        const renewal = takeLease({ key, size, windowMs }).then((taken) =>
          leases.set(key, taken)
        );
        renewals.set(
          key,
          renewal.finally(() => renewals.delete(key))
        );
      }
      await renewals.get(key);
    }
  }

  // The limiter's keys already name the route, so one store serves them all.
  return class implements FastifyRateLimitStore {
    incr(
      ...[key, done, windowMs, max]: Parameters<FastifyRateLimitStore['incr']>
    ): void {
      count(key, windowMs, max).then((result) => done(null, result), done);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}
