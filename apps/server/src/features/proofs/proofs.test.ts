import { randomUUID } from 'node:crypto';

import type { ActionPayload } from '@recycling/core/actions/schemas';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import type { Reply, TestUser } from '../../../testing/client';
import { lacksShared } from '../../../testing/needs';
import { patchwork, sharedPhoto, startModel } from '../../../testing/photos';
import { useTestServer } from '../../../testing/test-server';
import { transaction } from '../../platform/database/database';
import { decodePhoto } from '../../platform/images';
import { users } from '../accounts/tables';
import { fingerprintOf } from './fingerprint';
import { claimProof } from './judge';

const server = useTestServer();

async function prove(
  user: TestUser,
  photo: Buffer,
  payload: Partial<ActionPayload> = {}
): Promise<Reply['body']> {
  const proofPhotoUrl = (await user.upload('/media', photo)).body.url;
  const { body } = await user.post('/actions', {
    clientId: randomUUID(),
    createdAt: server.clock.now().toISOString(),
    payload: {
      materialCode: 'cardboard',
      quantity: 1,
      method: 'photo',
      proofPhotoUrl,
      ...payload,
    },
  });
  return body;
}

it('lets one of many simultaneous copies through', async () => {
  const photo = await patchwork(1);
  const fingerprints = await Promise.all(
    [640, 600, 500, 400, 300, 200].map(async (width) =>
      fingerprintOf(
        await decodePhoto(await sharp(photo).resize(width).toBuffer())
      )
    )
  );
  const claims = fingerprints.map((fingerprint) =>
    transaction(server.services.db, (tx) =>
      claimProof(tx, { fingerprint, scores: { bin: 1, item: 1 } })
    )
  );
  expect((await Promise.all(claims)).filter(Boolean)).toHaveLength(1);
});

it('leaves the action pending while recognition is down', async () => {
  expect(await prove(await server.signUp(), await patchwork(2))).toMatchObject({
    status: 'pending',
    points: 0,
  });
});

describe.skipIf(lacksShared())('with the model', () => {
  let hasModel = false;
  beforeAll(
    async () => void (hasModel = await startModel(server.services.recogniser))
  );
  beforeEach(({ skip }) => skip(!hasModel));

  it('pays for a photo once, even after its owner is gone, and again for a fresh one at that bin', async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const photo = sharedPhoto('disposal/cardboard/amsterdam-002.jpg');
    expect(await prove(owner, photo)).toMatchObject({
      status: 'verified',
      points: 10,
    });
    await server.services.db.delete(users).where(eq(users.id, owner.id));

    const copy = await sharp(photo)
      .resize(240)
      .webp({ quality: 70 })
      .toBuffer();
    expect((await prove(other, copy)).refusal).toEqual({
      code: 'photo_reused',
    });
    const stepCloser = await sharp(photo)
      .extract({ left: 20, top: 10, width: 260, height: 340 })
      .toBuffer();
    expect((await prove(other, stepCloser)).status).toBe('verified');
  });

  it('says what is missing, and allows one retry', async () => {
    const user = await server.signUp();
    const scanId = (await user.post('/scans', { text: 'cardboard box' })).body
      .id;
    const refusalOf = async (file: string): Promise<unknown> =>
      (await prove(user, sharedPhoto(file), { scanId })).refusal;
    expect(await refusalOf('items/cardboard/trashnet-001.jpg')).toMatchObject({
      missing: 'bin',
      triesLeft: 1,
    });
    expect(await refusalOf('bins/ece276a-001.jpg')).toMatchObject({
      missing: 'item',
      triesLeft: 0,
    });
    expect(await refusalOf('disposal/cardboard/amsterdam-003.jpg')).toEqual({
      code: 'photo_tries_used',
    });
  });

  it('refuses the wrong material without using up the photo', async () => {
    const user = await server.signUp();
    const photo = sharedPhoto('disposal/cardboard/amsterdam-003.jpg');
    expect(
      (await prove(user, photo, { materialCode: 'glass' })).refusal
    ).toMatchObject({ missing: 'item' });
    expect((await prove(user, photo)).status).toBe('verified');
  });
});
