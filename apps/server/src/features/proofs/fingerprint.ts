import { type Bitmap, editBitmap } from '../../platform/images';
import { sum } from '../recognition/odds';

/** One way up of a photo: the signs of its 256 lowest spatial frequencies, which resizing and re-encoding barely touch. */
type Print = {
  /** Hexadecimal. */
  bits: string;
  /** The first 32 bits, which the database indexes, and then what they may be in a copy. */
  keys: number[];
};
/** The photo as it is, then turned and mirrored in the seven other ways. */
export type Fingerprint = [Print, ...Print[]];

const SIDE = 64;
const FREQUENCIES = 16;
const KEY_BITS = 32;
const DOUBTFUL_KEY_BITS = 7;
// Copies differ by up to 11 bits, and the same scene from a slightly moved camera by about 40.
const MAX_DIFFERENT_BITS = 18;

const range = (length: number): number[] =>
  Array.from({ length }, (_, at) => at);
const WAVES = range(FREQUENCIES).map((wave) =>
  range(SIDE).map((at) => Math.cos((Math.PI * (wave + 1) * (at + 0.5)) / SIDE))
);
const LOWEST_FIRST = range(FREQUENCIES)
  .flatMap((across) => range(FREQUENCIES).map((down) => ({ across, down })))
  .sort((a, b) => a.across + a.down - b.across - b.down);

/** A cosine transform of each row, transposed; done twice, it is the two-dimensional one. */
function transformRows(rows: number[][]): number[][] {
  return WAVES.map((wave) =>
    rows.map((row) => sum(row.map((value, at) => value * (wave[at] ?? 0))))
  );
}

function printOf(strengths: number[]): Print {
  const binary = strengths.map((strength) => Number(strength > 0)).join('');
  // A copy can differ only where a strength is near zero.
  const doubtful = range(KEY_BITS)
    .sort((a, b) => Math.abs(strengths[a] ?? 0) - Math.abs(strengths[b] ?? 0))
    .slice(0, DOUBTFUL_KEY_BITS);
  return {
    bits: BigInt(`0b${binary}`).toString(16),
    keys: doubtful.reduce(
      (keys, bit) => [
        ...keys,
        ...keys.map((key) => key ^ (1 << (KEY_BITS - 1 - bit))),
      ],
      [parseInt(binary.slice(0, KEY_BITS), 2) | 0]
    ),
  };
}

export async function fingerprintOf(photo: Bitmap): Promise<Fingerprint> {
  const grey = await editBitmap(photo)
    .resize(SIDE, SIDE, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const spectrum = transformRows(
    transformRows(
      range(SIDE).map((row) => [...grey.subarray(row * SIDE, (row + 1) * SIDE)])
    )
  );
  // Mirroring negates every other frequency, and a quarter turn also swaps the axes.
  return range(8).map((way) =>
    printOf(
      LOWEST_FIRST.map(({ across, down }) => {
        const strength =
          (way & 4 ? spectrum[across]?.[down] : spectrum[down]?.[across]) ?? 0;
        return (
          strength *
          (way & 1 ? -1 : 1) ** (across + 1) *
          (way & 2 ? -1 : 1) ** (down + 1)
        );
      })
    )
  ) as Fingerprint;
}

export function isCopyOf(
  fingerprint: Fingerprint,
  originalBits: string
): boolean {
  return fingerprint.some(({ bits }) => {
    const difference = BigInt(`0x${bits}`) ^ BigInt(`0x${originalBits}`);
    return (
      difference.toString(2).replaceAll('0', '').length <= MAX_DIFFERENT_BITS
    );
  });
}
