import { ELEMENT_TYPES } from './onnx-graph';
import type { Weights } from './safetensors';
import { GRID, IMAGE_SIDE, REGIONS, WIDTH } from './shape';
import { type Precision, Transformer } from './transformer';

const PATCH_SIDE = IMAGE_SIDE / GRID;
const IGNORED = -10_000;
const TOWER = 'vision_model';

function embedPatches(model: Transformer, pixels: string): string {
  const { graph } = model;
  const floats = graph.apply('Cast', [pixels], {
    to: { int: ELEMENT_TYPES.Float32Array },
  });
  const scaled = graph.apply('Div', [
    floats,
    graph.constant(Float32Array.of(127.5)),
  ]);
  const centred = graph.apply('Sub', [
    scaled,
    graph.constant(Float32Array.of(1)),
  ]);
  const tiles = graph.apply('Reshape', [
    centred,
    graph.integers([GRID, PATCH_SIDE, GRID, PATCH_SIDE, 3]),
  ]);
  const planar = graph.apply('Transpose', [tiles], {
    perm: { ints: [0, 2, 4, 1, 3] },
  });
  const patches = graph.apply('Reshape', [
    planar,
    graph.integers([1, GRID * GRID, -1]),
  ]);
  return model.exactLinear(
    patches,
    model.dense(`${TOWER}.embeddings.patch_embedding`)
  );
}

function regionMasks(): Float32Array {
  return Float32Array.from(
    REGIONS.flatMap(({ left, top, width, height }) =>
      Array.from({ length: GRID ** 2 }, (_, patch) => {
        const x = ((patch % GRID) + 0.5) / GRID - left;
        const y = (Math.floor(patch / GRID) + 0.5) / GRID - top;
        return x > 0 && x < width && y > 0 && y < height ? 0 : IGNORED;
      })
    )
  );
}

/**
 * SigLIP sums up an image with one learnt query that attends to all patches.
 * Asking it again with only a region's patches describes that region, at almost no cost.
 */
function pool(model: Transformer, weights: Weights, patches: string): string {
  const { graph } = model;
  const head = `${TOWER}.head`;
  const project = (input: string, name: string): string =>
    model.exactLinear(input, model.dense(`${head}.${name}`));
  const weight = weights(`${head}.attention.in_proj_weight`);
  const bias = weights(`${head}.attention.in_proj_bias`);
  const probes = graph.apply('Expand', [
    graph.constant(weights(`${head}.probe`)),
    graph.integers([1, REGIONS.length, WIDTH]),
  ]);
  const queryKeyValue = [probes, patches, patches].map((input, part) =>
    model.exactLinear(input, {
      weight: weight.subarray(part * WIDTH ** 2, (part + 1) * WIDTH ** 2),
      bias: bias.subarray(part * WIDTH, (part + 1) * WIDTH),
    })
  );
  const masks = graph.constant(regionMasks(), [
    1,
    1,
    REGIONS.length,
    GRID ** 2,
  ]);
  const pooled = project(
    model.attend([...queryKeyValue, '', '', masks]),
    'attention.out_proj'
  );
  const hidden = project(
    model.normalise(pooled, `${head}.layernorm`),
    'mlp.fc1'
  );
  return graph.apply('Add', [
    pooled,
    project(model.activate(hidden), 'mlp.fc2'),
  ]);
}

/** SigLIP's image encoder as ONNX: 224 × 224 RGB bytes in, a unit vector per region out. */
export function buildImageGraph(
  weights: Weights,
  precision: Precision
): Uint8Array {
  const model = new Transformer(weights, precision);
  const encoded = model.encode(embedPatches(model, 'pixels'), TOWER);
  const patches = model.normalise(encoded, `${TOWER}.post_layernorm`);
  return model.graph.serialise(
    { name: 'pixels', type: 'Uint8Array' },
    {
      name: model.unitLength(pool(model, weights, patches)),
      type: 'Float32Array',
    }
  );
}
