import { randomUUID } from 'node:crypto';

import { moveBy } from '@recycling/core/geo/position';
import { HOUR_MS, MINUTE_MS } from '@recycling/core/time/periods';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { actionAt } from '../../../testing/client';
import { placeBin } from '../../../testing/sample-points';
import { useTestServer } from '../../../testing/test-server';
import { rootCause } from '../../platform/errors';
import { ledger } from '../ledger/tables';
import { scans } from '../scans/tables';

const server = useTestServer();

const entryAt = (at, payload = {}, agoMs = 0) =>
  actionAt(at, payload, new Date(server.clock.now().getTime() - agoMs));
const send = async (user, entry) => (await user.post('/actions', entry)).body;
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

async function arrive() {
  return { user: await server.signUp(), bin: await placeBin(server) };
}

async function expectPoints(user, points) {
  expect((await user.get('/me')).body.pointsTotal).toBe(points);
  expect(
    sum(
      (await user.get('/ledger?limit=200')).body.items.map((row) => row.delta)
    )
  ).toBe(points);
}

describe('verifying by location', () => {
  it('pays 25 Points for two items at 50 m, with the arithmetic', async () => {
    const { user, bin } = await arrive();
    expect(
      await send(user, entryAt(moveBy(bin, 50), { quantity: 2 }))
    ).toMatchObject({
      status: 'verified',
      points: 25,
      pointId: bin.id,
      distanceM: 50,
      weightKg: 0.036,
      arithmetic: '2 × 10 + 5 for location',
    });
    await expectPoints(user, 25);
  });

  it('refuses from 300 m with the figure, and uses up nothing', async () => {
    const { user, bin } = await arrive();
    const scanId = randomUUID();
    const refused = await send(
      user,
      entryAt(moveBy(bin, 300), { scanId, pointId: bin.id })
    );
    expect(refused).toMatchObject({
      status: 'rejected',
      points: 0,
      refusal: { code: 'too_far', nearestM: 300 },
    });
    expect(refused.reason).toMatch(/300 m away; within 100 m counts.*photo/);
    expect(
      await send(
        user,
        entryAt(moveBy(bin, 99.9, 90), { scanId, accuracyM: 50 })
      )
    ).toMatchObject({ status: 'verified' });
  });

  it.each([
    [{ accuracyM: 50.1 }, 'poor_accuracy'],
    [{ accuracyM: undefined }, 'poor_accuracy'],
    [{ mocked: true }, 'mocked_position'],
    [{ lat: 0, lng: 0 }, 'no_position'],
    [{ lat: undefined }, 'no_position'],
  ])('refuses the reading %o', async (payload, code) => {
    const { user, bin } = await arrive();
    expect(await send(user, entryAt(bin, payload))).toMatchObject({
      status: 'rejected',
      refusal: { code },
    });
  });

  it.each([
    { hidden: true },
    { status: 'removed' },
    { materials: [] },
    { materials: ['glass'] },
  ])('does not count a point with %o', async (fields) => {
    const bin = await placeBin(server, fields);
    expect(
      await send(await server.signUp(), entryAt(bin, { pointId: bin.id }))
    ).toMatchObject({ refusal: { code: 'too_far' } });
  });

  it('counts an unconfirmed point for everyone but its author', async () => {
    const author = await server.signUp();
    const bin = await placeBin(server, {
      status: 'unconfirmed',
      source: 'community',
      addedBy: author.id,
    });
    expect(await send(author, entryAt(bin))).toMatchObject({
      refusal: { code: 'own_unconfirmed_point' },
    });
    expect(await send(await server.signUp(), entryAt(bin))).toMatchObject({
      status: 'verified',
    });
  });

  it('reaches across the antimeridian', async () => {
    const bin = await placeBin(server, { lat: -16.8, lng: 179.9998 });
    expect(
      await send(await server.signUp(), entryAt(moveBy(bin, 60, 90)))
    ).toMatchObject({ status: 'verified', distanceM: 60 });
  });
});

describe('caps', () => {
  it('pays what is left of the day, then nothing, then again on the next UTC day', async () => {
    const { user, bin } = await arrive();
    await send(user, entryAt(bin, { quantity: 9 }));
    await send(user, entryAt(bin, { quantity: 9 }));
    expect(await send(user, entryAt(bin, { quantity: 2 }))).toMatchObject({
      points: 10,
      award: { cap: 'daily' },
    });
    expect(await send(user, entryAt(bin))).toMatchObject({
      status: 'verified',
      points: 0,
      arithmetic: expect.stringContaining('daily limit'),
    });
    server.clock.advance(24 * HOUR_MS);
    expect(await send(user, entryAt(bin, {}, 24 * HOUR_MS))).toMatchObject({
      points: 0,
    });
    expect(await send(user, entryAt(bin))).toMatchObject({ points: 15 });
  });

  it('pays one material at one point five times an hour', async () => {
    const { user, bin } = await arrive();
    for (let count = 0; count < 5; count += 1) await send(user, entryAt(bin));
    server.clock.advance(59 * MINUTE_MS);
    expect(await send(user, entryAt(bin))).toMatchObject({
      status: 'verified',
      points: 0,
      award: { cap: 'hourly' },
    });
    expect(
      await send(user, entryAt(bin, { materialCode: 'glass' }))
    ).toMatchObject({ points: 15 });
    server.clock.advance(MINUTE_MS);
    expect(await send(user, entryAt(bin))).toMatchObject({ points: 15 });
  });
});

describe('forty simultaneous submissions', () => {
  const flood = (user, makeEntry) =>
    Promise.all(
      Array.from({ length: 40 }, (_, index) => send(user, makeEntry(index)))
    );

  it('pay one clientId once', async () => {
    const { user, bin } = await arrive();
    const entry = entryAt(bin);
    expect(
      new Set((await flood(user, () => entry)).map(({ id }) => id)).size
    ).toBe(1);
    await expectPoints(user, 15);
  });

  it('beat neither cap', async () => {
    const { user, bin } = await arrive();
    expect(
      sum((await flood(user, () => entryAt(bin))).map(({ points }) => points))
    ).toBe(75);
    await flood(user, (index) =>
      entryAt(bin, { materialCode: index % 2 ? 'glass' : 'paper', quantity: 3 })
    );
    await expectPoints(user, 200);
  });

  it('verify one scan once', async () => {
    const { user, bin } = await arrive();
    const scanId = randomUUID();
    const outcomes = (await flood(user, () => entryAt(bin, { scanId }))).map(
      ({ status, refusal }) => refusal?.code ?? status
    );
    expect(outcomes.sort()).toEqual([
      ...Array(39).fill('scan_used'),
      'verified',
    ]);
  });
});

describe('time', () => {
  it('rejects at 49 hours, and keeps other times within the life of the account', async () => {
    const { user, bin } = await arrive();
    const joined = server.clock.now().toISOString();
    server.clock.advance(HOUR_MS);
    expect(await send(user, entryAt(bin, {}, 49 * HOUR_MS))).toMatchObject({
      status: 'rejected',
      refusal: { code: 'too_old' },
    });
    expect(await send(user, entryAt(bin, {}, 47 * HOUR_MS))).toMatchObject({
      status: 'verified',
      createdAt: joined,
    });
    expect(await send(user, entryAt(bin, {}, -90 * HOUR_MS))).toMatchObject({
      createdAt: server.clock.now().toISOString(),
    });
  });

  it('repeats a verdict after the 48 hours have passed', async () => {
    const { user, bin } = await arrive();
    const entry = entryAt(bin);
    const first = await send(user, entry);
    server.clock.advance(72 * HOUR_MS);
    expect(await send(user, entry)).toMatchObject({
      id: first.id,
      status: 'verified',
    });
  });
});

describe('scans', () => {
  it("keeps accounts apart: a clientId is one's own, and so is a scan", async () => {
    const { user, bin } = await arrive();
    const entry = entryAt(moveBy(bin, 300), { scanId: randomUUID() });
    const mine = await send(user, entry);
    const stranger = await server.signUp();
    expect(await send(stranger, entry)).toMatchObject({
      userId: stranger.id,
      scanId: null,
      refusal: { code: 'scan_not_yours' },
    });
    expect((await stranger.get(`/actions/${mine.id}`)).status).toBe(404);
  });

  it('keeps a changed material as a correction', async () => {
    const { user, bin } = await arrive();
    const scanId = randomUUID();
    await send(user, entryAt(moveBy(bin, 300), { scanId }));
    await send(user, entryAt(bin, { scanId, materialCode: 'glass' }));
    expect(
      await server.services.db.select().from(scans).where(eq(scans.id, scanId))
    ).toMatchObject([{ materialCode: 'glass', correctedByUser: true }]);
  });
});

describe('a photo while recognition is down', () => {
  it('stays pending, pays nothing, and is rejected after 48 hours', async () => {
    const { user, bin } = await arrive();
    const jpeg = await sharp({
      create: { width: 64, height: 64, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();
    const proofPhotoUrl = (await user.upload('/media', jpeg)).body.url;
    const entry = entryAt(bin, { method: 'photo', proofPhotoUrl });
    const pending = await send(user, entry);
    expect(pending).toMatchObject({ status: 'pending', points: 0 });
    expect(await send(user, entry)).toMatchObject({
      id: pending.id,
      scanId: pending.scanId,
      status: 'pending',
    });
    expect(await send(await server.signUp(), entry)).toMatchObject({
      refusal: { code: 'photo_missing' },
    });

    server.clock.advance(49 * HOUR_MS);
    await server.runJob('settle-pending-actions');
    expect((await user.get('/actions')).body.items).toMatchObject([
      { id: pending.id, refusal: { code: 'too_old' } },
    ]);
    await expectPoints(user, 0);
  });
});

it('pages the history without gaps or repeats', async () => {
  const { user, bin } = await arrive();
  const sent = await Promise.all(
    Array.from({ length: 7 }, () => send(user, entryAt(bin)))
  );
  const seen = [];
  let cursor = '';
  do {
    const { body } = await user.get(`/actions?limit=3&cursor=${cursor}`);
    seen.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  expect(seen.sort()).toEqual(sent.map(({ id }) => id).sort());
  expect((await user.get('/actions?cursor=nonsense')).status).toBe(400);
});

it.each([
  { quantity: 0 },
  { quantity: 21 },
  { quantity: 1.5 },
  { materialCode: 'gold' },
  { lat: 91 },
])('names the bad field in %o', async (payload) => {
  const { user, bin } = await arrive();
  expect(await user.post('/actions', entryAt(bin, payload))).toMatchObject({
    status: 400,
    body: {
      code: 'invalid_request',
      message: expect.stringContaining(Object.keys(payload)[0]),
    },
  });
});

it('lets nothing change the ledger', async () => {
  const { user, bin } = await arrive();
  await send(user, entryAt(bin));
  const { db } = server.services;
  for (const change of [
    db.update(ledger).set({ delta: 1000 }),
    db.delete(ledger),
  ]) {
    expect((await change.catch(rootCause)).message).toMatch(/append-only/);
  }
});
