import { join } from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';

import { openGraphCache } from '../onnx/graphCache';
import type { GraphCache } from '../onnx/graphCache';
import { createSession } from '../onnx/session';
import type { WeightFormat } from '../onnx/weightFormat';
import { buildDecoder } from './networks/decoder';
import { buildEncoder } from './networks/encoder';
import { buildJoiner } from './networks/joiner';
import { NETWORK_CODE_DIRECTORY, NetworkBuilder } from './networks/networkBuilder';
import { readWeightFile, requireEntry } from './networks/weightFile';

export interface SpeechEngineOptions {
  /** The directory of the weight files, which may be read-only. */
  modelDirectory: string;
  cacheDirectory: string;
  /** Threads for the encoder. The other networks are too small to gain from more than one. */
  threadCount: number;
  weightFormat?: WeightFormat;
}

/** The networks for one language. Languages of one weight file share the encoder and decoder. */
export interface SpeechModel {
  languageIndex: number;
  encoder: InferenceSession;
  decoder: InferenceSession;
  joiner: InferenceSession;
  /** The number of previous tokens that the decoder reads. */
  contextSize: number;
  pieces: string[];
}

export function openSpeechGraphCache(
  cacheDirectory: string,
  weightPath: string,
): Promise<GraphCache> {
  return openGraphCache(cacheDirectory, [weightPath, NETWORK_CODE_DIRECTORY]);
}

/** Loads a model for each of the first `languageCount` languages of a weight file. */
export async function loadSpeechModels(
  modelName: string,
  languageCount: number,
  { modelDirectory, cacheDirectory, threadCount, weightFormat = 'quantized' }: SpeechEngineOptions,
): Promise<SpeechModel[]> {
  const weightPath = join(modelDirectory, `${modelName}.tzf.gz`);
  const cache = await openSpeechGraphCache(cacheDirectory, weightPath);
  const weights = await readWeightFile(weightPath);
  const getGraphPath = (networkName: string, buildNetwork: typeof buildEncoder): Promise<string> =>
    cache.getGraphPath(`speech-${modelName}-${networkName}-${weightFormat}`, () =>
      buildNetwork(new NetworkBuilder(weights, weightFormat)),
    );
  const sharedParts = {
    encoder: await createSession(await getGraphPath('encoder', buildEncoder), threadCount),
    decoder: await createSession(await getGraphPath('decoder', buildDecoder), 1),
    contextSize: requireEntry(weights.integers, 'context'),
    pieces: weights.pieces,
  };
  const models: SpeechModel[] = [];
  for (let languageIndex = 0; languageIndex < languageCount; languageIndex++) {
    const joinerPath = await getGraphPath(`joiner${languageIndex}`, (network) =>
      buildJoiner(network, languageIndex),
    );
    models.push({ ...sharedParts, languageIndex, joiner: await createSession(joinerPath, 1) });
  }
  return models;
}
