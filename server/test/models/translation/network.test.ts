import type { SpokenLanguage } from '@tildes/domain/languages';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import type { GraphBuilder } from '../../../src/inference/onnx/graphBuilder';
import { createSession } from '../../../src/inference/onnx/session';
import type { WeightFormat } from '../../../src/inference/onnx/weightFormat';
import { buildDecoderStep } from '../../../src/inference/translation/network/decoderStep';
import { buildEncoder } from '../../../src/inference/translation/network/encoder';
import { loadLanguageWeights } from '../../../src/inference/translation/network/graphFiles';
import { buildMemoryProjection } from '../../../src/inference/translation/network/memoryProjection';
import { runBatchSearch } from '../../../src/inference/translation/search/batchSearch';
import { createBeamSearch } from '../../../src/inference/translation/search/beamSearch';
import { getTensor, readPack } from '../../../src/inference/translation/weights/packReader';
import { describeWithFiles } from '../../support/describeWithFiles';
import {
  BASE_MODEL_OPTIONS,
  expectCheckpoint,
  getPackPath,
  REQUIRED_PATHS,
  vectors,
} from './vectors';

type Sentence = (typeof vectors.sentences)[number];

async function loadLanguage(language: string, weightFormat: WeightFormat) {
  const options = { ...BASE_MODEL_OPTIONS, weightFormat };
  const pack = await readPack(getPackPath(`${language}.ttpack.gz`));
  return {
    weights: await loadLanguageWeights(language as SpokenLanguage, options),
    embeddingTable: getTensor(pack.tensors, 'token_emb'),
  };
}

function createCheckpointSession(graph: GraphBuilder) {
  return createSession(graph.exposeCheckpoints().serializeModel(), 1);
}

/** Runs greedy and beam search, and records the graphs' outputs during the greedy one. */
async function traceSentence(sentence: Sentence, weightFormat: WeightFormat) {
  const source = await loadLanguage(sentence.source_language, weightFormat);
  const target = await loadLanguage(sentence.target_language, weightFormat);
  const encoder = await createCheckpointSession(buildEncoder(source.weights));
  const memoryProjection = await createCheckpointSession(buildMemoryProjection(target.weights));
  const decoderStep = await createCheckpointSession(buildDecoderStep(target.weights));
  const sessions = [encoder, memoryProjection, decoderStep];
  const spies = sessions.map((session) => vi.spyOn(session, 'run'));

  async function searchSequences(beamWidth: number) {
    const search = createBeamSearch(beamWidth);
    await runBatchSearch([{ sourceIds: sentence.encoder_ids, search }], {
      sourceModel: { embeddingTable: source.embeddingTable, encoder },
      targetModel: { embeddingTable: target.embeddingTable, memoryProjection, decoderStep },
      adapterScale: 0,
      isFormal: sentence.control_mask !== 0,
    });
    return search.getRankedSequences();
  }
  const [greedy] = await searchSequences(1);
  const beam = await searchSequences(4);
  const [[taps], [memory], steps] = spies.map((spy) =>
    spy.mock.settledResults.map(({ value }) => value),
  );
  return { sessions, greedy, beam, encoderOutputs: { ...taps, ...memory }, steps };
}

const FORMATS = [
  { weightFormat: 'float', tolerance: vectors.tolerances.float32 },
  { weightFormat: 'quantized', tolerance: vectors.tolerances.mixed },
] as const;
const CASES = FORMATS.flatMap((format) =>
  vectors.sentences.map((sentence) => ({ ...format, sentence })),
);

describeWithFiles('translation network', REQUIRED_PATHS, () => {
  describe.each(CASES)('$weightFormat $sentence.text', ({ weightFormat, tolerance, sentence }) => {
    let trace: Awaited<ReturnType<typeof traceSentence>>;
    beforeAll(async () => {
      trace = await traceSentence(sentence, weightFormat);
    });
    afterAll(() => Promise.all(trace.sessions.map((session) => session.release())));

    it('matches the checkpoints of the encoder and of two decoder steps', () => {
      const passes = [
        { outputs: trace.encoderOutputs, checkpoints: sentence.encoder_checkpoints },
        ...sentence.decoder_steps.map((step) => ({ ...step, outputs: trace.steps[step.position] })),
      ];
      for (const { outputs, checkpoints } of passes) {
        const exposed = checkpoints.filter(({ name }) => name in outputs);
        expect(exposed.length).toBeGreaterThan(10);
        for (const checkpoint of exposed) {
          expectCheckpoint(outputs[checkpoint.name].data, checkpoint, tolerance.error_over_rms);
        }
      }
    });

    it('matches the log-probabilities of the five most probable tokens', () => {
      for (const { position, top_5 } of sentence.decoder_steps) {
        for (const { id, log_probability } of top_5) {
          const error = Math.abs(trace.steps[position].logProbabilities.data[id] - log_probability);
          expect(error).toBeLessThanOrEqual(tolerance.logit_absolute_error);
        }
      }
    });

    it('finds the expected best sequences', () => {
      expect(trace.greedy.ids).toEqual(sentence.greedy.ids);
      expect(trace.beam[0].ids).toEqual(sentence.beam_4[0].ids);
    });

    if (weightFormat === 'float') {
      it('ranks and scores the whole beam as expected', () => {
        expect(trace.beam).toMatchObject(
          sentence.beam_4.map(({ ids, log_probability }) => ({
            ids,
            logProbability: expect.closeTo(log_probability, 2),
          })),
        );
      });
    }
  });
});
