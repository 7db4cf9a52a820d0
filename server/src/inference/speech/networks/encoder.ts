import type { NetworkBuilder } from './networkBuilder';
import { MAX_LAG } from './positionTables';
import { applyZapformer } from './zapformer';
import { applyZipformer } from './zipformer';

export const MEL_BAND_COUNT = 80;

/** The front end turns n feature frames into floor((n - 7) / 2) frames. */
export const MAX_FEATURE_FRAME_COUNT = 2 * MAX_LAG + 8;

const ZAPFORMER_ARCHITECTURE = 1;

/** Inputs `features` [featureFrame, 80] and `language` [1]; output `projection` [frame, 512]. */
export function buildEncoder(network: NetworkBuilder): NetworkBuilder {
  const features = network.addInput('features', 'float32', ['featureFrame', MEL_BAND_COUNT]);
  const language = network.addInput('language', 'int32', [1]);
  const languageEmbedding = network.gather(network.addParameter('lang_embed.weight'), language);
  const isZapformer = network.weights.integers.get('arch') === ZAPFORMER_ARCHITECTURE;
  const applyEncoder = isZapformer ? applyZapformer : applyZipformer;
  const output = applyEncoder(network, features, languageEmbedding);
  network.markCheckpoint('encoder.output', output);
  network.addOutput('projection', network.applyLinear('joiner.encoder_proj', output));
  return network;
}
