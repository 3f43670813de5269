import { open } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import proto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;
const { FLOAT, INT32, INT64 } = TensorProto.DataType;

type Header = Record<string, { shape: number[]; data_offsets: [number, number] } | undefined>;
type Attributes = Record<string, number | number[] | string | { float: number }>;

/** An ONNX model whose weights stay in the maker's file, which lies in `folder`. */
export type Model = { name: string; bytes: Uint8Array; folder: string };

const attribute = ([name, value]: [string, Attributes[string]]): proto.onnx.IAttributeProto => {
  const types = AttributeProto.AttributeType;
  if (typeof value === 'number') return { name, type: types.INT, i: value };
  if (typeof value === 'string') return { name, type: types.STRING, s: Buffer.from(value) };
  return Array.isArray(value) ? { name, type: types.INTS, ints: value } : { name, type: types.FLOAT, f: value.float };
};

/** Describes a network over a safetensors file. Values are named by strings; activations are `[tokens, width]`. */
export class Graph {
  private readonly nodes: proto.onnx.INodeProto[] = [];
  private readonly inputs: proto.onnx.IValueInfoProto[] = [];
  private readonly constants = new Map<string, proto.onnx.ITensorProto>();

  constructor(
    private readonly path = '',
    private readonly header: Header = {},
    private readonly dataStart = 0,
  ) {}

  static async over(path: string): Promise<Graph> {
    const file = await open(path);
    try {
      const length = Number((await file.read(Buffer.alloc(8))).buffer.readBigUInt64LE());
      const { buffer } = await file.read(Buffer.alloc(length));
      return new Graph(path, JSON.parse(buffer.toString()) as Header, 8 + length);
    } finally {
      await file.close();
    }
  }

  input(name: string, type: 'float' | 'int' = 'float'): string {
    this.inputs.push({ name, type: { tensorType: { elemType: type === 'int' ? INT32 : FLOAT } } });
    return name;
  }

  weight(name: string): string {
    const entry = this.header[name];
    if (!entry) throw new Error(`${this.path} has no tensor named ${name}`);
    const [start, end] = entry.data_offsets;
    const place = { location: basename(this.path), offset: this.dataStart + start, length: end - start };
    this.constants.set(name, {
      name,
      dims: entry.shape,
      dataType: FLOAT,
      dataLocation: TensorProto.DataLocation.EXTERNAL,
      externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    });
    return name;
  }

  ints(values: number[]): string {
    const name = `ints ${values.join()}`;
    this.constants.set(name, { name, dims: [values.length], dataType: INT64, int64Data: values });
    return name;
  }

  floats(values: number[], dims = [values.length]): string {
    const name = `floats ${this.constants.size}`;
    this.constants.set(name, { name, dims, dataType: FLOAT, floatData: values });
    return name;
  }

  op(opType: string, input: string[], attributes: Attributes = {}, domain = ''): string {
    const name = `${opType} ${this.nodes.length}`;
    this.nodes.push({ opType, domain, input, output: [name], attribute: Object.entries(attributes).map(attribute) });
    return name;
  }

  add(a: string, b: string): string {
    return this.op('Add', [a, b]);
  }

  reshape(x: string, shape: number[]): string {
    return this.op('Reshape', [x, this.ints(shape)]);
  }

  transpose(x: string, perm = [1, 0]): string {
    return this.op('Transpose', [x], { perm });
  }

  slice(x: string, start: number, end: number, axis = 0): string {
    return this.op('Slice', [x, this.ints([start]), this.ints([end]), this.ints([axis])]);
  }

  /** An operator that takes a layer's weight and bias. */
  layer(opType: string, x: string, name: string, attributes: Attributes = {}): string {
    return this.op(opType, [x, this.weight(`${name}.weight`), this.weight(`${name}.bias`)], attributes);
  }

  linear(x: string, name: string): string {
    return this.layer('Gemm', x, name, { transB: 1 });
  }

  norm(x: string, name: string, epsilon = 1e-6): string {
    return this.layer('LayerNormalization', x, name, { epsilon: { float: epsilon } });
  }

  /** Attention within each of `windows` equal runs of tokens. */
  attend(queryKeyValue: string[], heads: number, width: number, windows = 1): string {
    const batched = queryKeyValue.map((x) => this.reshape(x, [windows, -1, width]));
    return this.reshape(this.op('MultiHeadAttention', batched, { num_heads: heads }, 'com.microsoft'), [-1, width]);
  }

  /** From `[1, width, rows, columns]` to `[tokens, width]`. */
  toTokens(x: string, width: number): string {
    return this.transpose(this.reshape(x, [width, -1]));
  }

  /** From `[side × side, width]` to `[1, width, side, side]`. */
  toPlanes(x: string, side: number): string {
    return this.reshape(this.transpose(x), [1, -1, side, side]);
  }

  finish(name: string, outputs: Record<string, string>): Model {
    const named = Object.entries(outputs);
    const graph = {
      name,
      node: [...this.nodes, ...named.map(([to, from]) => ({ opType: 'Identity', input: [from], output: [to] }))],
      initializer: [...this.constants.values()],
      input: this.inputs,
      output: named.map(([output]) => ({ name: output, type: { tensorType: { elemType: FLOAT } } })),
    };
    const opsetImport = [{ version: 20 }, { domain: 'com.microsoft', version: 1 }];
    return {
      name,
      bytes: ModelProto.encode({ irVersion: 9, opsetImport, graph }).finish(),
      folder: dirname(this.path),
    };
  }
}
