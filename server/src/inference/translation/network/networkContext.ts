import { GraphBuilder } from '../../onnx/graphBuilder';
import type { LowRankUpdate } from '../weights/adapterReader';
import type { Matrix } from '../weights/storedTensor';

const OPSET_VERSION = 23;

/** Only `float` can be compared tightly with the test vectors; it needs four times the memory. */
export type WeightFormat = 'quantized' | 'float';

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
