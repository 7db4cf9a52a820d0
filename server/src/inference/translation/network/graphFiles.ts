import { join } from 'node:path';
import type { SpokenLanguage } from '@tildes/domain/languages';
import type { GraphBuilder } from '../../onnx/graphBuilder';
import { openGraphCache } from '../../onnx/graphCache';
import type { WeightFormat } from '../../onnx/weightFormat';
import { readAdapter } from '../weights/adapterReader';
import { getTensor, readPack } from '../weights/packReader';
import { dequantizeTensor } from '../weights/storedTensor';
import { buildDecoderStep } from './decoderStep';
import { buildEncoder } from './encoder';
import { buildMemoryProjection } from './memoryProjection';
import type { LanguageWeights } from './networkContext';

interface WeightOptions {
  /** The directory of the `.ttpack.gz` files. */
  modelDirectory: string;
  /** `null` runs the base model, on which a task's `adapterScale` has no effect. */
  adapterPath: string | null;
  /** Defaults to `quantized`. */
  weightFormat?: WeightFormat;
}

export interface GraphOptions extends WeightOptions {
  cacheDirectory: string;
}

type GraphPaths = Record<'encoder' | 'memoryProjection' | 'decoderStep', string>;

function listWeightPaths(language: SpokenLanguage, modelDirectory: string): string[] {
  const names = ['core', language, `${language}_in`, `${language}_out`];
  return names.map((name) => join(modelDirectory, `${name}.ttpack.gz`));
}

export async function loadLanguageWeights(
  language: SpokenLanguage,
  { modelDirectory, adapterPath, weightFormat = 'quantized' }: WeightOptions,
): Promise<LanguageWeights> {
  const packs = await Promise.all(listWeightPaths(language, modelDirectory).map(readPack));
  const tensors = new Map(packs.flatMap((pack) => [...pack.tensors]));
  const adapter = adapterPath === null ? null : await readAdapter(adapterPath);
  return {
    format: weightFormat,
    getMatrix: (name) => dequantizeTensor(getTensor(tensors, name)),
    getLowRankUpdate: (name) => adapter?.getLowRankUpdate(language, name),
  };
}

/** Returns the paths of one language's cached graphs, and builds those that are missing. */
export async function prepareGraphFiles(
  language: SpokenLanguage,
  options: GraphOptions,
): Promise<GraphPaths> {
  const { modelDirectory, cacheDirectory, adapterPath, weightFormat = 'quantized' } = options;
  const cache = await openGraphCache(cacheDirectory, [
    import.meta.dirname,
    ...listWeightPaths(language, modelDirectory),
    ...(adapterPath === null ? [] : [adapterPath]),
  ]);
  const prefix = `translation-${language}-${weightFormat}-${adapterPath === null ? 'base' : 'tuned'}`;
  let weights: LanguageWeights | undefined;
  const getGraphPath = (
    name: string,
    buildGraph: (weights: LanguageWeights) => GraphBuilder,
  ): Promise<string> =>
    cache.getGraphPath(`${prefix}-${name}`, async () => {
      weights ??= await loadLanguageWeights(language, options);
      return buildGraph(weights);
    });
  return {
    encoder: await getGraphPath('encoder', buildEncoder),
    memoryProjection: await getGraphPath('memory', buildMemoryProjection),
    decoderStep: await getGraphPath('decoder', buildDecoderStep),
  };
}
