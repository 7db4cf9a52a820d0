import { join } from 'node:path';
import type { Tensor } from 'onnxruntime-node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { REFERENCE_DIRECTORY } from '../../../dev/environment';
import { createSession, createTensor } from '../../../src/inference/onnx/session';
import { transposeMatrix } from '../../../src/inference/onnx/tensorLayout';
import { searchTokens } from '../../../src/inference/speech/beamSearch';
import { computeFeatures } from '../../../src/inference/speech/features';
import { buildDecoder } from '../../../src/inference/speech/networks/decoder';
import { buildEncoder } from '../../../src/inference/speech/networks/encoder';
import { buildJoiner } from '../../../src/inference/speech/networks/joiner';
import { NetworkBuilder } from '../../../src/inference/speech/networks/networkBuilder';
import { listAllowedTokenIds } from '../../../src/inference/speech/networks/vocabulary';
import { readWeightFile, requireEntry } from '../../../src/inference/speech/networks/weightFile';
import type { WeightFile } from '../../../src/inference/speech/networks/weightFile';
import { dequantizeTensor } from '../../../src/inference/speech/networks/weightTensor';
import { appendPadding } from '../../../src/inference/speech/padding';
import type { SpeechModel } from '../../../src/inference/speech/speechModel';
import { createTransducer } from '../../../src/inference/speech/transducer';
import { describeWithFiles } from '../../support/describeWithFiles';
import vectors from '../speech-vectors.json';
import {
  ENGINE_OPTIONS,
  expectSummaryToMatch,
  expectValuesNear,
  readReferenceClip,
} from './vectors';

const { fp32: tolerance } = vectors.tolerances;
const language = createTensor(Int32Array.of(0));

/** The vectors store images with the channels last, and the graphs with the channels first. */
function readValues({ data, dims }: Tensor) {
  return dims.length === 4
    ? transposeMatrix(data as Float32Array, dims[1])
    : (data as Float32Array);
}

function getOutputName(checkpointName: string) {
  return checkpointName
    .replace(/^step\d\./, '')
    .replace(/^(en|de)coder_projection/, 'projection')
    .replace('next_state', 'nextState')
    .replace('layer0', 'layer');
}

async function loadModelWithCheckpoints(weights: WeightFile): Promise<SpeechModel> {
  const loadNetwork = (buildNetwork: typeof buildEncoder) =>
    createSession(
      buildNetwork(new NetworkBuilder(weights, 'float')).exposeCheckpoints().serializeModel(),
      1,
    );
  return {
    encoder: await loadNetwork(buildEncoder),
    decoder: await loadNetwork(buildDecoder),
    joiner: await loadNetwork((network) => buildJoiner(network, 0)),
    languageIndex: 0,
    contextSize: requireEntry(weights.integers, 'context'),
    pieces: weights.pieces,
  };
}

describeWithFiles(
  'float speech networks',
  [ENGINE_OPTIONS.modelDirectory, REFERENCE_DIRECTORY],
  () => {
    describe.each(vectors.clips)('$model_file', (clip) => {
      const [featureSummary, ...summaries] = clip.checkpoints;
      let weights: WeightFile;
      let model: SpeechModel;
      let features: Float32Array;
      let encoderOutputs: Record<string, Tensor>;
      const decoderOutputs: Record<string, Tensor>[] = [];

      beforeAll(async () => {
        weights = await readWeightFile(join(ENGINE_OPTIONS.modelDirectory, clip.model_file));
        model = await loadModelWithCheckpoints(weights);
        features = computeFeatures(appendPadding(await readReferenceClip(clip.wav)));
        encoderOutputs = await model.encoder.run({
          language,
          features: createTensor(features, featureSummary.shape),
        });
        for (const step of clip.joiner_steps) {
          const context = createTensor(Int32Array.from(step.context), [1, model.contextSize]);
          const state =
            decoderOutputs.at(-1)?.nextState ?? createTensor(new Float32Array(1024), [1, 1024]);
          decoderOutputs.push(await model.decoder.run({ language, context, state }));
        }
      });

      afterAll(() =>
        Promise.all(
          [model.encoder, model.decoder, model.joiner].map((session) => session.release()),
        ),
      );

      it('dequantises the weights', () => {
        for (const summary of clip.weights) {
          const values = dequantizeTensor(requireEntry(weights.tensors, summary.name));
          expectSummaryToMatch(values, summary, vectors.tolerances.weights);
        }
      });

      it('allows the expected tokens for each language', () => {
        clip.allowed_tokens.forEach((expected, languageIndex) => {
          const tokenIds = listAllowedTokenIds(weights, languageIndex);
          expect(tokenIds).toHaveLength(expected.count);
          expect(tokenIds.reduce((sum, tokenId) => sum + tokenId)).toBe(expected.id_sum);
        });
      });

      it('computes the features', () => {
        expectSummaryToMatch(features, featureSummary, tolerance);
      });

      it('matches every encoder and decoder checkpoint', () => {
        for (const summary of summaries) {
          const stepMatch = /^step(\d)/.exec(summary.name);
          const outputs = stepMatch ? decoderOutputs[Number(stepMatch[1])] : encoderOutputs;
          expectSummaryToMatch(
            readValues(outputs[getOutputName(summary.name)]),
            summary,
            tolerance,
          );
        }
      });

      it.each(clip.joiner_steps)('scores joiner step $step', async (expected) => {
        const frameOffset = expected.frame * 512;
        const { tokenIds, tokenScores, durationScores } = await model.joiner.run({
          topTokenCount: createTensor(BigInt64Array.of(4n)),
          encoderProjection: createTensor(
            readValues(encoderOutputs.projection).slice(frameOffset, frameOffset + 512),
          ),
          decoderProjections: decoderOutputs[expected.step].projection,
        });
        expect([...tokenIds.data]).toEqual(expected.top_token_ids);
        expectValuesNear(readValues(tokenScores), expected.top_token_scores, tolerance.joiner);
        expectValuesNear(readValues(durationScores), expected.duration_scores, tolerance.joiner);
      });

      it('finds the expected tokens by beam search', async () => {
        const transducer = await createTransducer(
          { model, topTokenCount: 4, deadline: Infinity },
          features,
        );
        expect(await searchTokens(transducer, Infinity)).toEqual(clip.beam.token_ids);
      });
    });
  },
);
