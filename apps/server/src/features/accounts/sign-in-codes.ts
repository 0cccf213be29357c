import { randomInt } from 'node:crypto';

import { MINUTE_MS } from '@recycling/core/time/periods';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';

import { rateLimited } from '../../http/rate-limits';
import { ApiError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { hashSecret } from './sessions';
import { signInCodes } from './tables';

const CODE_LIFE_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_PERIOD = 8;
const PERIOD_MS = 15 * MINUTE_MS;

const hashCode = (email: string, code: string): string =>
  hashSecret(`${email} ${code}`);

/** Mails a new code, which replaces the address's last one. It goes the same way whether or not an account exists. */
export async function sendSignInCode(
  { db, clock, mailer, settings }: Platform,
  email: string
): Promise<void> {
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(email, code),
    tries: 0,
    expiresAt: new Date(now.getTime() + CODE_LIFE_MINUTES * MINUTE_MS),
  };
  const inPeriod = gt(signInCodes.sentResetsAt, now);
  const stored = await db
    .insert(signInCodes)
    .values({
      ...fresh,
      emailHash: hashSecret(email),
      sent: 1,
      sentResetsAt: new Date(now.getTime() + PERIOD_MS),
    })
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: {
        ...fresh,
        sent: sql`case when ${inPeriod} then ${signInCodes.sent} + 1 else 1 end`,
        sentResetsAt: sql`case when ${inPeriod} then ${signInCodes.sentResetsAt} else excluded.sent_resets_at end`,
      },
      setWhere: sql`not (${inPeriod}) or ${signInCodes.sent} < ${CODES_PER_PERIOD * settings.RATE_LIMIT_FACTOR}::float8`,
    })
    .returning({ sent: signInCodes.sent });
  if (stored.length === 0) throw rateLimited(PERIOD_MS);

  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Gamified Recycling code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
    });
  } catch (cause) {
    throw new ApiError(
      503,
      {
        code: 'mail_unavailable',
        message:
          'The e-mail could not be sent. Check the address, or try again shortly.',
      },
      { cause }
    );
  }
}

/** One statement counts the try and spends the code, so simultaneous guesses get no extra tries or uses. */
export async function spendSignInCode(
  { db, clock }: Platform,
  email: string,
  code: string
): Promise<void> {
  const [tried] = await db
    .update(signInCodes)
    .set({
      tries: sql`${signInCodes.tries} + 1`,
      codeHash: sql`nullif(${signInCodes.codeHash}, ${hashCode(email, code)})`,
    })
    .where(
      and(
        eq(signInCodes.emailHash, hashSecret(email)),
        isNotNull(signInCodes.codeHash),
        lt(signInCodes.tries, MAX_TRIES),
        gt(signInCodes.expiresAt, clock.now())
      )
    )
    .returning({ codeHash: signInCodes.codeHash });
  if (tried?.codeHash !== null) {
    throw new ApiError(400, {
      code: 'invalid_code',
      message:
        'That code is wrong or has expired. Check it, or ask for a new one.',
    });
  }
}
