import { GraphBuilder } from '../../onnx/graphBuilder';
import type { WeightFormat } from '../../onnx/weightFormat';
import type { LowRankUpdate } from '../weights/adapterReader';
import type { Matrix } from '../weights/storedTensor';

const OPSET_VERSION = 23;

/** The shared and private weights of one language. */
export interface LanguageWeights {
  format: WeightFormat;
  getMatrix(name: string): Matrix;
  getLowRankUpdate(name: string): LowRankUpdate | undefined;
}

export class NetworkContext {
  readonly graph = new GraphBuilder(OPSET_VERSION);
  readonly adapterScale = this.graph.addInput('adapterScale', 'float32', [1]);

  constructor(readonly weights: LanguageWeights) {}
}
