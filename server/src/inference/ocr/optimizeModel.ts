import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { readFile } from 'node:fs/promises';
import { ModelProtoSchema, NodeProtoSchema } from 'onnx-buf';
import type { GraphProto, NodeProto, TensorProto } from 'onnx-buf';
import { createAttribute, createInitializer } from '../onnx/protobuf';

/**
 * Reads a PP-OCRv4 model and rewrites its activations with equivalent operators. As exported, each
 * takes six passes over its tensor and forces ONNX Runtime out of its blocked channel layout.
 */
export async function loadOptimizedModel(path: string): Promise<Uint8Array> {
  const model = fromBinary(ModelProtoSchema, await readFile(path));
  if (!model.graph) throw new Error(`${path} holds no graph.`);
  rewriteActivations(model.graph);
  return toBinary(ModelProtoSchema, model);
}

function rewriteActivations(graph: GraphProto): void {
  const constants = graph.node.filter(({ opType }) => opType === 'Constant');
  const pendingNodes = graph.node.filter(({ opType }) => opType !== 'Constant');
  const findConstant = (name: string): TensorProto | undefined =>
    constants.find(({ output }) => output[0] === name)?.attribute[0].t;
  const nodes: NodeProto[] = [];
  let channelCount = 0;
  while (pendingNodes.length > 0) {
    const [operand, nextOperand] = pendingNodes
      .slice(0, 2)
      .map(({ input }) => findConstant(input[1]));
    if (startsWithChain(pendingNodes, ['Add', 'Clip', 'Mul', 'Div'])) {
      nodes.push(...createHardSwish(pendingNodes.splice(0, 4)));
    } else if (
      startsWithChain(pendingNodes, ['Mul', 'Add']) &&
      isScalar(operand) &&
      isScalar(nextOperand)
    ) {
      const [scale, bias] = [operand, nextOperand].map(({ rawData }) =>
        Buffer.from(rawData).readFloatLE(),
      );
      nodes.push(createAffine(graph, pendingNodes.splice(0, 2), { scale, bias, channelCount }));
    } else {
      if (pendingNodes[0].opType === 'Conv') channelCount = Number(operand?.dims[0]);
      nodes.push(...pendingNodes.splice(0, 1));
    }
  }
  const usedNames = new Set(nodes.flatMap(({ input }) => input));
  graph.node = [...constants.filter(({ output }) => usedNames.has(output[0])), ...nodes];
}

function startsWithChain(nodes: NodeProto[], opTypes: string[]): boolean {
  return opTypes.every(
    (opType, index) =>
      nodes[index]?.opType === opType &&
      (index === 0 || nodes[index].input.includes(nodes[index - 1].output[0])),
  );
}

function isScalar(tensor: TensorProto | undefined): tensor is TensorProto {
  return tensor?.rawData.length === Float32Array.BYTES_PER_ELEMENT;
}

/** x × clip(x + 3, 0, 6) / 6 equals x × HardSigmoid(x) with alpha 1/6. */
function createHardSwish([add, clip, , divide]: NodeProto[]): NodeProto[] {
  const [input, gate] = [add.input[0], clip.output[0]];
  const attribute = [createAttribute('alpha', { float: 1 / 6 })];
  return [
    create(NodeProtoSchema, { opType: 'HardSigmoid', input: [input], output: [gate], attribute }),
    create(NodeProtoSchema, { opType: 'Mul', input: [input, gate], output: divide.output }),
  ];
}

/** x × scale + bias equals a BatchNormalization with mean 0, variance 1 and epsilon 0. */
function createAffine(
  graph: GraphProto,
  [multiply, add]: NodeProto[],
  { scale, bias, channelCount }: { scale: number; bias: number; channelCount: number },
): NodeProto {
  const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 }).map(([name, value]) =>
    createInitializer(`${add.output[0]}.${name}`, new Float32Array(channelCount).fill(value), [
      channelCount,
    ]),
  );
  graph.initializer.push(...parameters);
  return create(NodeProtoSchema, {
    opType: 'BatchNormalization',
    input: [multiply.input[0], ...parameters.map(({ name }) => name)],
    output: add.output,
    attribute: [createAttribute('epsilon', { float: 0 })],
  });
}
