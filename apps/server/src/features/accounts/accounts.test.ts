import { DAY_MS, MINUTE_MS } from '@recycling/core/time/periods';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { actionAt, createClient } from '../../../testing/client';
import { latestCode } from '../../../testing/mailbox';
import { placeBin } from '../../../testing/sample-points';
import { useTestServer } from '../../../testing/test-server';
import { ledger } from '../ledger/tables';
import { fileKey } from '../media/photos';
import { sessions, signInCodes } from './tables';

const server = useTestServer();

async function askForCode(email) {
  const reply = await server.guest.post('/auth/email-code', { email });
  expect(reply).toMatchObject({ status: 200 });
  expect(reply.body).toEqual({ delivery: 'terminal' });
  return latestCode(server.dataDir, email);
}
const verify = (email, code) =>
  server.guest.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('signing in', () => {
  it('reads an address and a code as people type them', async () => {
    const { id } = await server.signUp({ email: 'ada@example.org' });
    const code = await askForCode('  Ada@Example.ORG ');
    expect(
      (
        await verify(
          'ADA@example.org\n',
          ` ${code.slice(0, 3)} ${code.slice(3)} `
        )
      ).body.user.id
    ).toBe(id);
  });

  it.each([
    'nobody',
    'a@b',
    'a@example.org\r\nBcc: b@example.org',
    'a@example.org, b@example.org',
  ])('refuses the address %j', async (email) => {
    expect(
      (await server.guest.post('/auth/email-code', { email })).status
    ).toBe(400);
  });

  it('takes a code once, even from simultaneous requests', async () => {
    const code = await askForCode('once@example.org');
    const replies = await Promise.all(
      Array.from({ length: 4 }, () => verify('once@example.org', code))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 400, 400, 400,
    ]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong tries answers the right code with %i',
    async (wrongTries, status) => {
      const code = await askForCode('tries@example.org');
      await Promise.all(
        Array.from({ length: wrongTries }, () =>
          verify('tries@example.org', otherThan(code))
        )
      );
      expect((await verify('tries@example.org', code)).status).toBe(status);
    }
  );

  it('lets a code expire after 10 minutes', async () => {
    const code = await askForCode('late@example.org');
    server.clock.advance(10 * MINUTE_MS);
    expect((await verify('late@example.org', code)).body.code).toBe(
      'invalid_code'
    );
  });

  it('stores neither codes nor tokens', async () => {
    const { token } = await server.signUp();
    const code = await askForCode('hash@example.org');
    const { db } = server.services;
    const stored = JSON.stringify([
      await db.select().from(sessions),
      await db.select().from(signInCodes),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(`"${code}"`);
  });

  it('ends a session at sign-out or after 90 days unused', async () => {
    const [leaver, sleeper, regular] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp(),
    ];
    await leaver.post('/auth/sign-out');
    expect((await leaver.get('/me')).status).toBe(401);
    server.clock.advance(60 * DAY_MS);
    await regular.get('/me');
    server.clock.advance(60 * DAY_MS);
    expect([
      (await sleeper.get('/me')).status,
      (await regular.get('/me')).status,
    ]).toEqual([401, 200]);
  });
});

describe('the profile', () => {
  it('is needed before anything is earned, and starts at 0 Points', async () => {
    const { token } = (
      await verify('new@example.org', await askForCode('new@example.org'))
    ).body;
    const user = createClient(server.origin, token);
    expect((await user.post('/actions', {})).body.code).toBe(
      'profile_required'
    );
    expect((await user.put('/me', { displayName: 'Only Name' })).status).toBe(
      400
    );
    expect(
      (await user.put('/me', { displayName: '  Mei   Lin ', country: 'jp' }))
        .body
    ).toMatchObject({ displayName: 'Mei Lin', country: 'JP', pointsTotal: 0 });
  });

  it('refuses a name that differs only in case or encoding', async () => {
    const owner = await server.signUp({ displayName: 'Zoë Straße' });
    const other = await server.signUp();
    expect(
      (await other.put('/me', { displayName: 'ZOE\u0308 STRASSE' })).status
    ).toBe(409);
    expect((await owner.put('/me', { displayName: 'zoë straße' })).status).toBe(
      200
    );
  });
});

describe('photos', () => {
  const sideways = () =>
    sharp({
      create: { width: 80, height: 40, channels: 3, background: 'olive' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Ada' } })
      .jpeg()
      .toBuffer();

  it('are stored upright and stripped, for their owner alone', async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const { url } = (await owner.upload('/media', await sideways())).body;
    const { width, height, exif } = await sharp(
      (await owner.get(url)).body
    ).metadata();
    expect({ width, height, exif }).toEqual({
      width: 40,
      height: 80,
      exif: undefined,
    });
    expect([
      (await other.get(url)).status,
      (await server.guest.get(url)).status,
    ]).toEqual([404, 404]);
    expect((await other.put('/me', { avatarUrl: url })).status).toBe(400);
  });

  it('are public only while they are an avatar', async () => {
    const owner = await server.signUp();
    const { url } = (await owner.upload('/media', await sideways())).body;
    expect((await owner.put('/me', { avatarUrl: url })).body.avatarUrl).toBe(
      url
    );
    expect((await server.guest.get(url)).status).toBe(200);
    await owner.put('/me', { avatarUrl: null });
    expect((await server.guest.get(url)).status).toBe(404);
  });
});

it('deletes an account with its ledger, photos, mail and sessions', async () => {
  const user = await server.signUp();
  await user.post(
    '/actions',
    actionAt(await placeBin(server), {}, server.clock.now())
  );
  const jpeg = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const key = fileKey(
    (await user.upload('/media', jpeg)).body.url.split('/').at(-1)
  );
  const { db, files } = server.services;
  const traces = async () => [
    await files.exists(key),
    await db.$count(ledger, eq(ledger.userId, user.id)),
  ];
  expect(await traces()).toEqual([true, 1]);

  expect((await user.call('DELETE', '/me')).status).toBe(200);
  expect(await traces()).toEqual([false, 0]);
  expect((await user.get('/me')).status).toBe(401);
  expect(() => latestCode(server.dataDir, user.email)).toThrow('No mail');
});
