import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { patchwork } from '../../../testing/photos';
import { decodePhoto } from '../../platform/images';
import { type Fingerprint, fingerprintOf, isCopyOf } from './fingerprint';

const printOf = async (file: Buffer): Promise<Fingerprint> =>
  fingerprintOf(await decodePhoto(file));

it('finds a photo again after resizing, re-encoding, turning and mirroring', async () => {
  const edits = fc.record({
    width: fc.integer({ min: 160, max: 900 }),
    format: fc.constantFrom('jpeg' as const, 'webp' as const),
    quality: fc.integer({ min: 30, max: 95 }),
    angle: fc.constantFrom(0, 90, 180, 270),
    isMirrored: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      edits,
      async (seed, { width, format, quality, angle, isMirrored }) => {
        const photo = await patchwork(seed);
        const [original] = await printOf(photo);
        const copy = await printOf(
          await sharp(photo)
            .rotate(angle)
            .flop(isMirrored)
            .resize(width)
            .toFormat(format, { quality })
            .toBuffer()
        );
        expect(copy.flatMap(({ keys }) => keys)).toContain(original.keys[0]);
        expect(isCopyOf(copy, original.bits)).toBe(true);
      }
    ),
    { seed: 1, numRuns: 15 }
  );
});

it('tells a copy from another photo, and from the same scene with the camera moved a little', async () => {
  const framed = async (seed: number, left: number): Promise<Fingerprint> =>
    printOf(
      await sharp(await patchwork(seed))
        .extract({ left, top: 0, width: 600, height: 480 })
        .toBuffer()
    );
  const [{ bits }] = await framed(1, 0);
  expect(isCopyOf(await framed(1, 20), bits)).toBe(false);
  expect(isCopyOf(await framed(2, 0), bits)).toBe(false);
});
