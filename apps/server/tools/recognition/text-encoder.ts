import { Tokenizer } from '@huggingface/tokenizers';
import { Tensor } from 'onnxruntime-node';

import {
  HEADER,
  type ModelSource,
  type Part,
  readPart,
} from '../../src/features/recognition/model/checkpoint';
import { loadGraph } from '../../src/features/recognition/model/encoder';
import {
  readWeights,
  type Weights,
} from '../../src/features/recognition/model/safetensors';
import { WIDTH } from '../../src/features/recognition/model/shape';
import { Transformer } from '../../src/features/recognition/model/transformer';

export type TextEncoder = (text: string) => Promise<Float32Array>;

const TOWER = 'text_model';
const TOKENS = 64;
const PADDING = 1;
const TEXT_TOWER: Part = {
  file: 'model.safetensors',
  start: 48_440,
  end: 441_135_424,
  sha256: '4fd8d913c2a9232c716c57dee245984d709a2466970c177ee6445ae1a13f74f2',
};
const TOKENIZER: Part = {
  file: 'tokenizer.json',
  start: 0,
  end: 2_399_357,
  sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
};

function buildTextGraph(weights: Weights): Uint8Array {
  const model = new Transformer(weights, 'fp32');
  const { graph } = model;
  const vocabulary = weights(`${TOWER}.embeddings.token_embedding.weight`);
  const tokens = graph.apply('Gather', [
    graph.constant(vocabulary, [vocabulary.length / WIDTH, WIDTH]),
    'tokens',
  ]);
  const encoded = model.normalise(
    model.encode(tokens, TOWER),
    `${TOWER}.final_layer_norm`
  );
  const last = graph.apply('Gather', [encoded, graph.integers([TOKENS - 1])], {
    axis: { int: 1 },
  });
  const pooled = model.exactLinear(last, model.dense(`${TOWER}.head`));
  return graph.serialise(
    { name: 'tokens', type: 'BigInt64Array' },
    { name: model.unitLength(pooled), type: 'Float32Array' }
  );
}

/** SigLIP's text encoder. Only training needs it. */
export async function loadTextEncoder(
  source: ModelSource,
  threads: number
): Promise<TextEncoder> {
  const weights = readWeights(
    await readPart(HEADER, source),
    await readPart(TEXT_TOWER, source),
    TEXT_TOWER.start
  );
  const run = await loadGraph(buildTextGraph(weights), threads);
  const tokenizer = new Tokenizer(
    JSON.parse((await readPart(TOKENIZER, source)).toString()),
    {}
  );
  return (text) => {
    const { ids } = tokenizer.encode(text);
    const padded = BigInt64Array.from({ length: TOKENS }, (_, at) =>
      BigInt(ids[at] ?? PADDING)
    );
    return run(new Tensor('int64', padded, [1, TOKENS]));
  };
}
