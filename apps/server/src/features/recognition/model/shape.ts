/** A part of an image, in fractions of its width and height. */
export type Region = {
  left: number;
  top: number;
  width: number;
  height: number;
};

/** The length of an embedding. */
export const WIDTH = 768;
export const IMAGE_SIDE = 224;
/** Patches along one side of the image. */
export const GRID = 14;

function windows(side: number, stride: number): Region[] {
  const starts = Array.from(
    { length: (GRID - side) / stride + 1 },
    (_, step) => (step * stride) / GRID
  );
  const size = side / GRID;
  return starts.flatMap((top) =>
    starts.map((left) => ({ left, top, width: size, height: size }))
  );
}

export const WHOLE: Region = { left: 0, top: 0, width: 1, height: 1 };
export const LARGE_WINDOWS = windows(8, 3);
export const SMALL_WINDOWS = windows(4, 2);
/** What the encoder describes in one pass, in the order of its output. */
export const REGIONS = [WHOLE, ...LARGE_WINDOWS, ...SMALL_WINDOWS];
