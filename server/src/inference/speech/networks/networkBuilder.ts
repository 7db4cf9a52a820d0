import { GraphBuilder } from '../../onnx/graphBuilder';
import type { Value } from '../../onnx/graphBuilder';
import { quantizeRows } from '../../onnx/quantizeRows';
import { transposeMatrix } from '../../onnx/tensorLayout';
import type { WeightFormat } from '../../onnx/weightFormat';
import { requireEntry } from './weightFile';
import type { WeightFile } from './weightFile';
import { dequantizeTensor } from './weightTensor';

/** All code that determines a speech graph is in this directory, which keys the graph cache. */
export const NETWORK_CODE_DIRECTORY = import.meta.dirname;

const OPSET_VERSION = 23;

interface LinearLayer {
  outputSize: number;
  /** Row-major [outputSize, inputSize]. */
  weight: Float32Array;
  bias: Float32Array | null;
}

/** A graph builder whose parameters come from a weight file, by tensor name. */
export class NetworkBuilder extends GraphBuilder {
  constructor(
    readonly weights: WeightFile,
    private readonly weightFormat: WeightFormat,
  ) {
    super(OPSET_VERSION);
  }

  getInteger(key: string): number {
    return requireEntry(this.weights.integers, key);
  }

  hasTensor(name: string): boolean {
    return this.weights.tensors.has(name);
  }

  getShape(name: string): number[] {
    return requireEntry(this.weights.tensors, name).shape;
  }

  getValues(name: string): Float32Array {
    return dequantizeTensor(requireEntry(this.weights.tensors, name));
  }

  getScalar(name: string): number {
    return this.getValues(name)[0];
  }

  addParameter(name: string, shape: number[] = this.getShape(name)): Value {
    return this.addConstant(this.getValues(name), shape);
  }

  /** Applies `prefix.weight`, and `prefix.bias` if it exists, to the last axis of `input`. */
  applyLinear(prefix: string, input: Value): Value {
    return this.applyAffine(`${prefix}.weight`, `${prefix}.bias`, input);
  }

  applyAffine(weightName: string, biasName: string, input: Value): Value {
    return this.applyMatrix(input, {
      outputSize: this.getShape(weightName)[0],
      weight: this.getValues(weightName),
      bias: this.hasTensor(biasName) ? this.getValues(biasName) : null,
    });
  }

  applyMatrix(input: Value, { outputSize, weight, bias }: LinearLayer): Value {
    const shape = [weight.length / outputSize, outputSize];
    const biasInput = bias && this.addConstant(bias);
    if (this.weightFormat === 'float') {
      const matrix = this.addConstant(transposeMatrix(weight, outputSize), shape);
      return this.addNode('Gemm', [input, matrix, biasInput]);
    }
    const { codes, scales } = quantizeRows(weight, outputSize);
    const matrix = this.addConstant(transposeMatrix(codes, outputSize), shape);
    const inputs = [input, matrix, this.addConstant(scales), null, biasInput];
    return this.addNode('com.microsoft.DynamicQuantizeMatMul', inputs);
  }

  /** Applies a linear layer and splits its output into `partCount` equal column blocks. */
  applySplitLinear(prefix: string, input: Value, partCount: number): Value[] {
    const partSize = this.getShape(`${prefix}.weight`)[0] / partCount;
    return this.split(this.applyLinear(prefix, input), Array(partCount).fill(partSize));
  }
}
