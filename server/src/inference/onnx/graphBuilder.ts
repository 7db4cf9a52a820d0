import { create, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, NodeProtoSchema } from 'onnx-buf';
import type { NodeProto, TensorProto, ValueInfoProto } from 'onnx-buf';

import { createAttribute, createInitializer, createValueInfo, ELEMENT_TYPES } from './protobuf';
import type { Attribute, ElementType, TensorData } from './protobuf';

const IR_VERSION = 10;
const CONTRIB_DOMAIN = 'com.microsoft';

/** The name of a tensor inside one graph. */
export type Value = string & { readonly brand: 'Value' };

/** A number stands for a float32 scalar constant. */
type Operand = Value | number;

/** `null` omits an optional input of an operator. */
type NodeInput = Operand | null;

type Attributes = Record<string, Attribute>;

/** Builds one ONNX graph. Methods without the `add` prefix are named after their ONNX operator. */
export class GraphBuilder {
  private readonly nodes: NodeProto[] = [];
  private readonly initializers: TensorProto[] = [];
  private readonly inputs: ValueInfoProto[] = [];
  private readonly outputs: ValueInfoProto[] = [];
  private readonly declaredShapes: ValueInfoProto[] = [];
  private readonly literals = new Map<string, Value>();
  private readonly checkpoints = new Map<string, Value>();
  private valueCount = 0;

  constructor(private readonly opsetVersion: number) {}

  /** A string in `shape` names a dynamic dimension. */
  addInput(name: string, type: ElementType, shape: (number | string)[]): Value {
    this.inputs.push(createValueInfo(name, type, shape));
    return name as Value;
  }

  addOutput(name: string, value: Value, type: ElementType = 'float32'): void {
    this.nodes.push(
      create(NodeProtoSchema, { opType: 'Identity', input: [value], output: [name] }),
    );
    this.outputs.push(createValueInfo(name, type));
  }

  /**
   * Names the dynamic dimensions of a float32 value where shape inference cannot. ONNX Runtime
   * reuses buffers only between named shapes, and planning the others takes quadratic time.
   */
  declareShape(value: Value, shape: (number | string)[]): Value {
    this.declaredShapes.push(createValueInfo(value, 'float32', shape));
    return value;
  }

  /** Names an intermediate float32 value for `exposeCheckpoints`. The first mark counts. */
  markCheckpoint(name: string, value: Value): Value {
    if (!this.checkpoints.has(name)) this.checkpoints.set(name, value);
    return value;
  }

  /** Makes every checkpoint an output, for comparison with test vectors. */
  exposeCheckpoints(): this {
    for (const [name, value] of this.checkpoints) this.addOutput(name, value);
    return this;
  }

  addConstant(data: TensorData, shape: readonly number[] = [data.length]): Value {
    const name = this.createValue();
    this.initializers.push(createInitializer(name, data, shape));
    return name;
  }

  /** Adds an int64 constant: rank 0 for a number, rank 1 for an array. */
  addIntegers(integers: number | readonly number[]): Value {
    const data = BigInt64Array.from([integers].flat(), (integer) => BigInt(integer));
    return this.addLiteral(data, typeof integers === 'number' ? [] : [data.length]);
  }

  /** `operator` is an ONNX name such as `Softmax`, or `com.microsoft.QuickGelu`. */
  addNode(operator: string, inputs: NodeInput[], attributes: Attributes = {}): Value {
    return this.addMultiOutputNode(operator, inputs, 1, attributes)[0];
  }

  addMultiOutputNode(
    operator: string,
    inputs: NodeInput[],
    outputCount: number,
    attributes: Attributes = {},
  ): Value[] {
    const outputs = Array.from({ length: outputCount }, () => this.createValue());
    const node = create(NodeProtoSchema, {
      domain: operator.startsWith(CONTRIB_DOMAIN) ? CONTRIB_DOMAIN : '',
      opType: operator.replace(`${CONTRIB_DOMAIN}.`, ''),
      input: inputs.map((input) => this.resolveInput(input)),
      output: outputs,
      attribute: Object.entries(attributes).map(([name, value]) => createAttribute(name, value)),
    });
    this.nodes.push(node);
    return outputs;
  }

  add(left: Operand, right: Operand): Value {
    return this.addNode('Add', [left, right]);
  }

  sub(left: Operand, right: Operand): Value {
    return this.addNode('Sub', [left, right]);
  }

  mul(left: Operand, right: Operand): Value {
    return this.addNode('Mul', [left, right]);
  }

  div(left: Operand, right: Operand): Value {
    return this.addNode('Div', [left, right]);
  }

  matMul(left: Value, right: Value): Value {
    return this.addNode('MatMul', [left, right]);
  }

  sigmoid(input: Value): Value {
    return this.addNode('Sigmoid', [input]);
  }

  /** `x * sigmoid(x)`, which is the fused QuickGelu kernel with alpha 1. */
  silu(input: Value): Value {
    return this.addNode('com.microsoft.QuickGelu', [input], { alpha: { float: 1 } });
  }

  cast(input: Value, type: ElementType): Value {
    return this.addNode('Cast', [input], { to: ELEMENT_TYPES[type] });
  }

  /** In `shape`, 0 copies the input's dimension and -1 is inferred. */
  reshape(input: Value, shape: readonly number[]): Value {
    return this.addNode('Reshape', [input, this.addIntegers(shape)]);
  }

  transpose(input: Value, permutation: number[]): Value {
    return this.addNode('Transpose', [input], { perm: permutation });
  }

  concat(inputs: Value[], axis: number): Value {
    return this.addNode('Concat', inputs, { axis });
  }

  gather(input: Value, indices: Value, axis = 0): Value {
    return this.addNode('Gather', [input, indices], { axis });
  }

  split(input: Value, sizes: number[], axis = -1): Value[] {
    const inputs = [input, this.addIntegers(sizes)];
    return this.addMultiOutputNode('Split', inputs, sizes.length, { axis });
  }

  /** `start` and `end` are numbers, or int64 tensors of shape [1]. */
  slice(input: Value, axis: number, start: Value | number, end: Value | number): Value {
    const parameters = [start, end, axis].map((parameter) =>
      typeof parameter === 'number' ? this.addIntegers([parameter]) : parameter,
    );
    return this.addNode('Slice', [input, ...parameters]);
  }

  serializeModel(): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: BigInt(IR_VERSION),
      opsetImport: [
        { domain: '', version: BigInt(this.opsetVersion) },
        { domain: CONTRIB_DOMAIN, version: 1n },
      ],
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
        valueInfo: this.declaredShapes,
      },
    });
    return toBinary(ModelProtoSchema, model);
  }

  private createValue(): Value {
    return `value${this.valueCount++}` as Value;
  }

  private resolveInput(input: NodeInput): string {
    return typeof input === 'number' ? this.addLiteral(Float32Array.of(input), []) : (input ?? '');
  }

  /** Equal small constants share one initializer, which shortens session creation. */
  private addLiteral(data: TensorData, shape: number[]): Value {
    const key = `${data.constructor.name}[${shape.join()}]${data.join()}`;
    const literal = this.literals.get(key) ?? this.addConstant(data, shape);
    this.literals.set(key, literal);
    return literal;
  }
}
