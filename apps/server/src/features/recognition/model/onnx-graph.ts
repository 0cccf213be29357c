import { BinaryWriter, WireType } from '@bufbuild/protobuf/wire';

type TensorData = Float32Array | Uint8Array | Int8Array | BigInt64Array;
type Attribute = { int: number } | { float: number } | { ints: number[] };
export interface Port {
  name: string;
  type: keyof typeof ELEMENT_TYPES;
}

// The numbers in this file are the field and enum numbers of onnx.proto.
export const ELEMENT_TYPES = {
  Float32Array: 1,
  Uint8Array: 2,
  Int8Array: 3,
  BigInt64Array: 7,
} as const;
const IR_VERSION = 8;
const OPERATOR_SETS = { '': 18, 'com.microsoft': 1 };

type Field = [number, string | number | Uint8Array | { float: number }];

function message(fields: Field[]): Uint8Array {
  const writer = new BinaryWriter();
  for (const [id, value] of fields) {
    if (typeof value === 'number') writer.tag(id, WireType.Varint).int64(value);
    else if (typeof value === 'string')
      writer.tag(id, WireType.LengthDelimited).string(value);
    else if ('float' in value)
      writer.tag(id, WireType.Bit32).float(value.float);
    else writer.tag(id, WireType.LengthDelimited).bytes(value);
  }
  return writer.finish();
}

function repeated(id: number, values: Field[1][]): Field[] {
  return values.map((value) => [id, value]);
}

function attributeMessage([name, value]: [string, Attribute]): Uint8Array {
  if ('float' in value)
    return message([
      [1, name],
      [2, value],
      [20, 1],
    ]);
  if ('int' in value)
    return message([
      [1, name],
      [3, value.int],
      [20, 2],
    ]);
  return message([[1, name], ...repeated(8, value.ints), [20, 7]]);
}

function portMessage({ name, type }: Port): Uint8Array {
  const tensorType = message([[1, ELEMENT_TYPES[type]]]);
  return message([
    [1, name],
    [2, message([[1, tensorType]])],
  ]);
}

/** Collects operators and their weights, and writes them as an ONNX model. */
export class OnnxGraph {
  private readonly fields: Field[] = [];

  /** Adds a constant and returns its name. */
  constant(data: TensorData, shape = [data.length]): string {
    const name = `c${this.fields.length}`;
    const tensor = message([
      ...repeated(1, shape),
      [2, ELEMENT_TYPES[data[Symbol.toStringTag]]],
      [8, name],
      [9, new Uint8Array(data.buffer, data.byteOffset, data.byteLength)],
    ]);
    this.fields.push([5, tensor]);
    return name;
  }

  integers(values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  /** Adds an operator, as `Type` or `domain:Type`, and returns its output's name. */
  apply(
    operator: string,
    inputs: string[],
    attributes: Record<string, Attribute> = {}
  ): string {
    const output = `n${this.fields.length}`;
    const [type = '', domain = ''] = operator.split(':').reverse();
    const node = message([
      ...repeated(1, inputs),
      [2, output],
      [4, type],
      ...repeated(5, Object.entries(attributes).map(attributeMessage)),
      [7, domain],
    ]);
    this.fields.push([1, node]);
    return output;
  }

  serialise(input: Port, output: Port): Uint8Array {
    const graph = message([
      ...this.fields,
      [2, 'encoder'],
      [11, portMessage(input)],
      [12, portMessage(output)],
    ]);
    const operatorSets = Object.entries(OPERATOR_SETS).map(
      ([domain, version]) =>
        message([
          [1, domain],
          [2, version],
        ])
    );
    return message([[1, IR_VERSION], [7, graph], ...repeated(8, operatorSets)]);
  }
}
