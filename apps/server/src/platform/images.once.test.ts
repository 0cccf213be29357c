import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';

import { fixture, patchwork } from '../../testing/photos';
import { ApiError } from './errors';
import { type Bitmap, cleanPhoto, decodePhoto } from './images';

const plain = (width: number, height: number, background: string): Sharp =>
  sharp({ create: { width, height, channels: 4, background } });
const refusal = (statusCode: number, code: string): object => ({
  statusCode,
  body: { code },
});

/** Red on the left and blue on the right, 128 × 96. */
async function flag(): Promise<Sharp> {
  const red = await plain(64, 96, 'red').png().toBuffer();
  return sharp(
    await plain(128, 96, 'blue')
      .composite([{ input: red, left: 0, top: 0 }])
      .png()
      .toBuffer()
  );
}

function expectRedAboveBlue({ data, width, height }: Bitmap): void {
  expect([width, height, data.length]).toEqual([96, 128, 96 * 128 * 3]);
  const strong = (x: number, y: number): boolean[] =>
    [...data.subarray((y * width + x) * 3).subarray(0, 3)].map(
      (value) => value > 128
    );
  expect([strong(90, 5), strong(5, 120)]).toEqual([
    [true, false, false],
    [false, false, true],
  ]);
}

describe('decodePhoto', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'reads a sideways %s upright',
    async (format) => {
      expectRedAboveBlue(
        await decodePhoto(
          await (
            await flag()
          )
            .withMetadata({ orientation: 6 })
            .toFormat(format)
            .toBuffer()
        )
      );
    }
  );

  it('reads a sideways HEIC upright, several at once', async () => {
    (
      await Promise.all([1, 2].map(() => decodePhoto(fixture('sideways.heic'))))
    ).forEach(expectRedAboveBlue);
  });

  it.each([
    ['grey', () => plain(8, 8, 'white').toColourspace('b-w').jpeg()],
    ['CMYK', () => plain(8, 8, 'white').toColourspace('cmyk').jpeg()],
    ['16-bit', () => plain(8, 8, 'white').toColourspace('rgb16').png()],
    ['transparent', () => plain(8, 8, '#0000').png()],
    ['transparent grey', () => plain(8, 8, '#0000').toColourspace('b-w').png()],
  ])('turns a %s image into plain RGB', async (_, make) => {
    const { data } = await decodePhoto(await make().toBuffer());
    expect(data).toHaveLength(8 * 8 * 3);
    expect(Math.min(...data)).toBeGreaterThan(245);
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not a photo')],
    [
      'SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
        ),
    ],
    ['GIF', () => plain(8, 8, 'red').gif().toBuffer()],
    ['TIFF', () => plain(8, 8, 'red').tiff().toBuffer()],
    ['AVIF', () => plain(8, 8, 'red').avif().toBuffer()],
  ])('refuses %s', async (_, make) => {
    await expect(decodePhoto(await make())).rejects.toMatchObject(
      refusal(415, 'unsupported_photo')
    );
  });

  it.each(['jpeg', 'png', 'webp', 'heic'] as const)(
    'refuses a truncated %s',
    async (format) => {
      const whole =
        format === 'heic'
          ? fixture('sideways.heic')
          : await sharp(await patchwork(1))
              .toFormat(format)
              .toBuffer();
      for (const kept of [0.3, 0.95])
        await expect(
          decodePhoto(whole.subarray(0, whole.length * kept))
        ).rejects.toMatchObject(refusal(400, 'unreadable_photo'));
    }
  );

  it('refuses too many pixels from the header alone', async () => {
    const jpeg = await plain(8, 8, 'red').jpeg().toBuffer();
    const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    jpeg.writeUInt16BE(30_000, size);
    jpeg.writeUInt16BE(30_000, size + 2);
    await expect(decodePhoto(jpeg)).rejects.toMatchObject(
      refusal(413, 'photo_too_many_pixels')
    );
  });

  it('reads a mangled file or refuses it with a 4xx', async () => {
    const whole = await (await flag()).jpeg().toBuffer();
    const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const mangled = Buffer.from(whole);
        for (const [at, value] of changes) mangled[at] = value;
        const outcome = await decodePhoto(mangled).catch(
          (error: ApiError) => error
        );
        if (outcome instanceof ApiError)
          expect(outcome.statusCode).toBeLessThan(500);
        else
          expect(outcome.data).toHaveLength(outcome.width * outcome.height * 3);
      }),
      { seed: 1, numRuns: 40 }
    );
  });
});

it('stores a JPEG of at most 1280 px, without metadata', async () => {
  const upload = await plain(2560, 1920, 'green')
    .withExif({ IFD0: { Artist: 'Someone' } })
    .png()
    .toBuffer();
  const stored = await sharp(await cleanPhoto(upload)).metadata();
  expect([stored.format, stored.width, stored.height, stored.exif]).toEqual([
    'jpeg',
    1280,
    960,
    undefined,
  ]);
});
