import type { InferenceSession, Tensor } from 'onnxruntime-node';

import { createTensor } from '../onnx/session';
import type { Prediction, Transducer } from './beamSearch';
import { HIDDEN_SIZE } from './networks/decoder';
import { MAX_FEATURE_FRAME_COUNT, MEL_BAND_COUNT } from './networks/encoder';
import type { SpeechModel } from './speechModel';
import type { TokenSequence } from './tokenSequence';

interface RecognitionContext {
  model: SpeechModel;
  /** The number of tokens in each prediction. */
  topTokenCount: number;
  /** Epoch milliseconds. */
  deadline: number;
}

function runNetwork(
  { model, deadline }: RecognitionContext,
  session: InferenceSession,
  feeds: Record<string, Tensor>,
): Promise<InferenceSession.ReturnType> {
  if (Date.now() > deadline) throw new Error(`Recognition exceeded its deadline ${deadline}`);
  return session.run({ ...feeds, language: createTensor(Int32Array.of(model.languageIndex)) });
}

function getRow<Row extends Float32Array | Int32Array = Float32Array>(
  matrix: Tensor,
  rowIndex: number,
): Row {
  const rowSize = matrix.dims[1];
  return (matrix.data as Row).subarray(rowIndex * rowSize, (rowIndex + 1) * rowSize) as Row;
}

/** An undefined row is filled with zeros. */
function stackRows(rows: (Float32Array | undefined)[], rowSize: number): Tensor {
  const data = new Float32Array(rows.length * rowSize);
  rows.forEach((row, rowIndex) => data.set(row ?? [], rowIndex * rowSize));
  return createTensor(data, [rows.length, rowSize]);
}

class SegmentTransducer implements Transducer {
  readonly frameCount: number;
  private readonly decoderProjections = new Map<TokenSequence, Float32Array>();
  private readonly lstmStates = new Map<TokenSequence | null, Float32Array>();

  constructor(
    private readonly context: RecognitionContext,
    private readonly encoderProjections: Tensor,
  ) {
    this.frameCount = encoderProjections.dims[0];
  }

  async predictNext(frameIndex: number, sequences: TokenSequence[]): Promise<Prediction[]> {
    const newSequences = sequences.filter((sequence) => !this.decoderProjections.has(sequence));
    if (newSequences.length > 0) await this.runDecoder(newSequences);
    const projections = sequences.map((sequence) => this.decoderProjections.get(sequence));
    const outputs = await runNetwork(this.context, this.context.model.joiner, {
      encoderProjection: createTensor(getRow(this.encoderProjections, frameIndex)),
      decoderProjections: stackRows(projections, HIDDEN_SIZE),
      topTokenCount: createTensor(BigInt64Array.of(BigInt(this.context.topTokenCount))),
    });
    return sequences.map((_, index) => ({
      tokenIds: getRow<Int32Array>(outputs.tokenIds, index),
      tokenScores: getRow(outputs.tokenScores, index),
      durationScores: getRow(outputs.durationScores, index),
    }));
  }

  private async runDecoder(sequences: TokenSequence[]): Promise<void> {
    const { decoder, contextSize } = this.context.model;
    const hasLstm = decoder.inputNames.includes('state');
    const tokenIds = sequences.flatMap((sequence) => sequence.getContext(contextSize));
    const feeds: Record<string, Tensor> = {
      context: createTensor(Int32Array.from(tokenIds), [sequences.length, contextSize]),
    };
    if (hasLstm) {
      // The empty sequence has no parent, so its step starts from the zero state.
      const parentStates = sequences.map(({ parent }) => this.lstmStates.get(parent));
      feeds.state = stackRows(parentStates, 2 * HIDDEN_SIZE);
    }
    const { projection, nextState } = await runNetwork(this.context, decoder, feeds);
    sequences.forEach((sequence, index) => {
      this.decoderProjections.set(sequence, getRow(projection, index));
      if (hasLstm) this.lstmStates.set(sequence, getRow(nextState, index));
    });
  }
}

/** Runs the encoder on the features of one segment. */
export async function createTransducer(
  context: RecognitionContext,
  features: Float32Array,
): Promise<Transducer> {
  const frameCount = features.length / MEL_BAND_COUNT;
  if (frameCount > MAX_FEATURE_FRAME_COUNT) {
    throw new RangeError(
      `features has ${frameCount} frames; the limit is ${MAX_FEATURE_FRAME_COUNT}`,
    );
  }
  const { projection } = await runNetwork(context, context.model.encoder, {
    features: createTensor(features, [frameCount, MEL_BAND_COUNT]),
  });
  return new SegmentTransducer(context, projection);
}
