import type { Value } from '../../onnx/graphBuilder';
import { addLinear, createProjector } from './linear';
import type { NetworkContext } from './networkContext';
import { addNormalization } from './normalization';

/** Gated feed-forward block (SwiGLU). */
export function addFeedForward(context: NetworkContext, input: Value, name: string): Value {
  const { graph } = context;
  const projectInput = createProjector(context, input);
  const gate = graph.silu(projectInput(`${name}.w_gate`));
  return addLinear(context, graph.mul(gate, projectInput(`${name}.w_up`)), `${name}.w_down`);
}

/** The base model's non-linear, per-language block after each shared layer. */
export function addLanguageBottleneck(context: NetworkContext, input: Value, name: string): Value {
  const normalized = addNormalization(context, input, `${name}.norm`);
  const bottleneck = context.graph.silu(addLinear(context, normalized, `${name}.down`));
  return addLinear(context, bottleneck, `${name}.up`);
}
