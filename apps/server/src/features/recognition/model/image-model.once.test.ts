import { expect, it } from 'vitest';

import { lacks } from '../../../../testing/needs';
import { fixture } from '../../../../testing/photos';
import { readSettings } from '../../../platform/settings';
import { dot } from '../odds';
import { loadImageEncoder } from './encoder';
import { obtainImageModel } from './image-model';
import { IMAGE_SIDE, REGIONS } from './shape';

const pattern = Uint8Array.from({ length: IMAGE_SIDE ** 2 * 3 }, (_, at) => {
  const [channel, x, y] = [
    at % 3,
    Math.floor(at / 3) % IMAGE_SIDE,
    Math.floor(at / 3 / IMAGE_SIDE),
  ];
  return (
    (x * (channel + 1) + y * (3 - channel) + ((x >> 5) ^ (y >> 5)) * 40) % 256
  );
});

it("embeds a generated image as Hugging Face's PyTorch SiglipModel does", async ({
  skip,
}) => {
  const { MODEL_DIR: directory, HF_ENDPOINT: endpoint } = readSettings();
  const graph = await obtainImageModel({
    directory,
    endpoint,
    report: () => {},
  }).catch(() => undefined);
  skip(lacks('the recognition model', graph !== undefined));

  const embeddings = await (await loadImageEncoder(graph!, 1))(pattern);
  const reference = Float32Array.from(
    JSON.parse(fixture('reference-embedding.json').toString())
  );
  expect(embeddings).toHaveLength(REGIONS.length);
  expect(dot(embeddings[0]!, reference)).toBeGreaterThan(0.985);
});
