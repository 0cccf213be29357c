import { OnnxGraph } from './onnx-graph';
import type { Weights } from './safetensors';
import { WIDTH } from './shape';

export type Precision = 'fp32' | 'int8';
export interface Dense {
  /** Row-major, one row per output, as PyTorch stores it. */
  weight: Float32Array;
  bias: Float32Array;
}

const HEADS = 12;
const LAYERS = 12;
const NORM_EPSILON = 1e-6;
// Processors without VNNI add pairs of byte products in 16 bits, which full-range weights overflow.
const WEIGHT_LIMIT = 63;

function transposed<T extends Float32Array | Int8Array>(
  rows: T,
  rowCount: number
): T {
  const result = rows.slice() as T;
  const length = rows.length / rowCount;
  for (let row = 0; row < rowCount; row++)
    for (let column = 0; column < length; column++)
      result[column * rowCount + row] = rows[row * length + column] ?? 0;
  return result;
}

function quantiseRows({ weight, bias }: Dense): {
  values: Int8Array;
  scales: Float32Array;
} {
  const length = weight.length / bias.length;
  const values = new Int8Array(weight.length);
  const scales = bias.map((_, row) => {
    const start = row * length;
    let largest = 1e-12;
    for (let at = start; at < start + length; at++)
      largest = Math.max(largest, Math.abs(weight[at] ?? 0));
    const scale = largest / WEIGHT_LIMIT;
    for (let at = start; at < start + length; at++)
      values[at] = Math.round((weight[at] ?? 0) / scale);
    return scale;
  });
  return { values, scales };
}

/** The layers that SigLIP's image and text encoders share. */
export class Transformer {
  readonly graph = new OnnxGraph();

  constructor(
    private readonly weights: Weights,
    private readonly precision: Precision
  ) {}

  dense(name: string): Dense {
    return {
      weight: this.weights(`${name}.weight`),
      bias: this.weights(`${name}.bias`),
    };
  }

  exactLinear(input: string, { weight, bias }: Dense): string {
    const { graph } = this;
    const shape = [weight.length / bias.length, bias.length];
    const product = graph.apply('MatMul', [
      input,
      graph.constant(transposed(weight, bias.length), shape),
    ]);
    return graph.apply('Add', [product, graph.constant(bias)]);
  }

  linear(input: string, dense: Dense): string {
    if (this.precision === 'fp32') return this.exactLinear(input, dense);
    const { graph } = this;
    const { values, scales } = quantiseRows(dense);
    const outputs = scales.length;
    return graph.apply('com.microsoft:DynamicQuantizeMatMul', [
      input,
      graph.constant(transposed(values, outputs), [
        values.length / outputs,
        outputs,
      ]),
      graph.constant(scales),
      '',
      graph.constant(dense.bias),
    ]);
  }

  /** A few tokens' activations are huge. Scaling each token apart keeps them from drowning the rest in int8. */
  private levelledLinear(input: string, { weight, bias }: Dense): string {
    const { graph } = this;
    const peaks = graph.apply('Max', [
      graph.apply('ReduceMax', [input, graph.integers([-1])]),
      graph.constant(Float32Array.of(0.5)),
    ]);
    const product = this.linear(graph.apply('Div', [input, peaks]), {
      weight,
      bias: bias.map(() => 0),
    });
    return graph.apply('Add', [
      graph.apply('Mul', [product, peaks]),
      graph.constant(bias),
    ]);
  }

  activate(input: string): string {
    return this.graph.apply('com.microsoft:FastGelu', [input]);
  }

  normalise(input: string, name: string): string {
    const { weight, bias } = this.dense(name);
    return this.graph.apply(
      'LayerNormalization',
      [input, this.graph.constant(weight), this.graph.constant(bias)],
      { epsilon: { float: NORM_EPSILON } }
    );
  }

  attend(inputs: string[]): string {
    return this.graph.apply('com.microsoft:MultiHeadAttention', inputs, {
      num_heads: { int: HEADS },
    });
  }

  encode(tokens: string, tower: string): string {
    const { graph } = this;
    const positions = this.weights(
      `${tower}.embeddings.position_embedding.weight`
    );
    let state = graph.apply('Add', [
      tokens,
      graph.constant(positions, [positions.length / WIDTH, WIDTH]),
    ]);
    for (let index = 0; index < LAYERS; index++) {
      const layer = `${tower}.encoder.layers.${index}`;
      const input = this.normalise(state, `${layer}.layer_norm1`);
      const attended = this.attend(
        ['q', 'k', 'v'].map((part) =>
          this.linear(input, this.dense(`${layer}.self_attn.${part}_proj`))
        )
      );
      state = graph.apply('Add', [
        state,
        this.linear(attended, this.dense(`${layer}.self_attn.out_proj`)),
      ]);
      const hidden = this.linear(
        this.normalise(state, `${layer}.layer_norm2`),
        this.dense(`${layer}.mlp.fc1`)
      );
      state = graph.apply('Add', [
        state,
        this.levelledLinear(
          this.activate(hidden),
          this.dense(`${layer}.mlp.fc2`)
        ),
      ]);
    }
    return state;
  }

  unitLength(input: string): string {
    return this.graph.apply('LpNormalization', [input]);
  }
}
