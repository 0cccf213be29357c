import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { lacksShared } from '../../../testing/needs';
import { patchwork, sharedPhoto, startModel } from '../../../testing/photos';
import { useTestServer } from '../../../testing/test-server';
import { MAX_PHOTO_BYTES } from '../../platform/images';
import { media } from '../media/tables';
import { MAX_QUEUED_PHOTOS } from '../recognition/recogniser';
import { scans } from './tables';

const server = useTestServer();
const rowCounts = (): Promise<number[]> =>
  Promise.all([scans, media].map((table) => server.services.db.$count(table)));
const storedScan = async (id: string) =>
  (await server.services.db.select().from(scans).where(eq(scans.id, id)))[0]!;

describe('without the model', () => {
  it('finds a typed item, and stores nothing for a guest', async () => {
    const before = await rowCounts();
    const { body } = await server.guest.post('/scans', {
      text: '  Wine botle ',
    });
    expect(body).toMatchObject({ material: 'glass', itemId: 'wine_bottle' });
    expect(body.confidence).toBeGreaterThanOrEqual(0.5);
    expect(await rowCounts()).toEqual(before);
  });

  it('does not guess at nonsense', async () => {
    expect(
      (await server.guest.post('/scans', { text: 'qzxv wkjh' })).body
    ).toMatchObject({ confidence: 0, candidates: [] });
  });

  it.each([{}, { text: ' ' }, { text: 7 }, { text: 'a'.repeat(999) }, []])(
    'refuses a body with no usable text (%#)',
    async (body) => {
      expect(await server.guest.post('/scans', body)).toMatchObject({
        status: 400,
        body: { code: 'invalid_request' },
      });
    }
  );

  it('answers a good photo with 503, and a bad one with its fault', async () => {
    const codeFor = async (photo: Buffer): Promise<string> => {
      const { status, body } = await server.guest.upload('/scans', photo);
      return `${status} ${body.code}`;
    };
    const photo = await patchwork(1);
    expect(await codeFor(photo)).toBe('503 recognition_unavailable');
    expect(await codeFor(photo.subarray(0, 3000))).toBe('400 unreadable_photo');
    expect(await codeFor(Buffer.from('%PDF-1.7'))).toBe(
      '415 unsupported_photo'
    );
    expect(await codeFor(Buffer.alloc(MAX_PHOTO_BYTES + 1))).toBe(
      '413 photo_too_large'
    );
  });

  it("keeps the owner's correction beside the first answer", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const { id } = (await owner.post('/scans', { text: 'wine bottle' })).body;
    const correction = { materialCode: 'plastic_pet', itemId: 'water_bottle' };
    expect(
      (await server.guest.call('PATCH', `/scans/${id}`, correction)).status
    ).toBe(401);
    expect((await other.call('PATCH', `/scans/${id}`, correction)).status).toBe(
      404
    );
    expect(
      (await owner.call('PATCH', `/scans/${randomUUID()}`, correction)).status
    ).toBe(404);
    expect((await owner.call('PATCH', `/scans/${id}`, correction)).status).toBe(
      200
    );
    expect(await storedScan(id)).toMatchObject({
      ...correction,
      itemName: 'Plastic water bottle',
      recognisedMaterial: 'glass',
      correctedByUser: true,
    });
  });
});

describe.skipIf(lacksShared())('with the model', () => {
  const bottle = (): Buffer => sharedPhoto('items/plastic_pet/gc3-001.jpg');
  let hasModel = false;
  beforeAll(
    async () => void (hasModel = await startModel(server.services.recogniser))
  );
  beforeEach(({ skip }) => skip(!hasModel));

  it("recognises a guest's sideways photo, offers three materials and stores nothing", async () => {
    const before = await rowCounts();
    const { body } = await server.guest.upload(
      '/scans',
      await sharp(bottle())
        .rotate(-90)
        .withMetadata({ orientation: 6 })
        .toBuffer()
    );
    expect(body.material).toBe('plastic_pet');
    expect(body.confidence).toBeGreaterThan(0.5);
    expect(
      new Set(
        body.candidates.map(({ material }: { material: string }) => material)
      ).size
    ).toBe(3);
    expect(await rowCounts()).toEqual(before);
  });

  it("stores a user's scan, with a photo that only they can read", async () => {
    const user = await server.signUp();
    const { body } = await user.upload(
      '/scans',
      sharedPhoto('items/battery/battery-types-001.jpg')
    );
    const { materialCode, photoId } = await storedScan(body.id);
    expect(materialCode).toBe('battery');
    expect((await user.get(`/media/${photoId}`)).status).toBe(200);
    expect((await server.guest.get(`/media/${photoId}`)).status).toBe(404);
  });

  it('is unsure of a photo that shows no waste', async () => {
    expect(
      (
        await server.guest.upload(
          '/scans',
          sharedPhoto('not-waste/imagenet-001.jpg')
        )
      ).body.confidence
    ).toBeLessThan(0.5);
  });

  it('answers 503 while the queue is full, and serves typed scans meanwhile', async () => {
    let release = (): void => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    const places = Array.from({ length: MAX_QUEUED_PHOTOS }, () =>
      server.services.recogniser.inTurn(
        () => held,
        async () => {}
      )
    );
    expect(await server.guest.upload('/scans', bottle())).toMatchObject({
      status: 503,
      body: { code: 'recognition_busy' },
    });
    expect((await server.guest.post('/scans', { text: 'jar' })).status).toBe(
      200
    );
    release();
    await Promise.all(places);
    expect((await server.guest.upload('/scans', bottle())).status).toBe(200);
  });

  it('fails a scan cleanly when the worker dies under it, and recovers', async () => {
    const user = await server.signUp();
    const worker = server.services.recogniser.thread.worker!;
    worker.postMessage = () => void worker.terminate();
    expect(await user.upload('/scans', bottle())).toMatchObject({
      status: 503,
      body: { code: 'recognition_unavailable' },
    });
    expect(
      await server.services.db.$count(media, eq(media.ownerId, user.id))
    ).toBe(0);
    expect(
      await server.services.db.$count(scans, eq(scans.userId, user.id))
    ).toBe(0);

    await vi.waitUntil(
      async () =>
        (await server.guest.get('/health')).body.recognition === 'ready',
      100_000
    );
    expect((await user.upload('/scans', bottle())).body.material).toBe(
      'plastic_pet'
    );
  });
});
