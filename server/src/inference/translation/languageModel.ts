import { join } from 'node:path';
import type { SpokenLanguage } from '@tildes/domain/languages';
import type { InferenceSession } from 'onnxruntime-node';
import { createSession } from '../onnx/session';
import { prepareGraphFiles, type GraphOptions } from './network/graphFiles';
import { Tokenizer } from './text/tokenizer';
import { getTensor, readPack } from './weights/packReader';
import type { StoredTensor } from './weights/storedTensor';

export interface ModelOptions extends GraphOptions {
  threadCount: number;
}

/** Any language's encoder works with any other language's memory projection and decoder. */
export interface LanguageModel {
  tokenizer: Tokenizer;
  embeddingTable: StoredTensor;
  encoder: InferenceSession;
  memoryProjection: InferenceSession;
  decoderStep: InferenceSession;
}

export async function loadLanguageModel(
  language: SpokenLanguage,
  options: ModelOptions,
): Promise<LanguageModel> {
  const graphPaths = await prepareGraphFiles(language, options);
  const pack = await readPack(join(options.modelDirectory, `${language}.ttpack.gz`));
  return {
    tokenizer: new Tokenizer(pack.vocabulary),
    embeddingTable: getTensor(pack.tensors, 'token_emb'),
    encoder: await createSession(graphPaths.encoder, options.threadCount),
    memoryProjection: await createSession(graphPaths.memoryProjection, options.threadCount),
    // A step makes hundreds of small allocations, so an arena is faster and stays small.
    decoderStep: await createSession(graphPaths.decoderStep, options.threadCount, {
      enableCpuMemArena: true,
    }),
  };
}
