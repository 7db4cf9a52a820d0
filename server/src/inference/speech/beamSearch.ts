import { BLANK_ID } from './networks/vocabulary';
import { TokenSequence } from './tokenSequence';

const BEAM_WIDTH = 4;
const MAX_STEPS_PER_FRAME = 6;
const MAX_DURATION = 4;
/** Without this penalty the Kazakh model returns no tokens for many short utterances. */
const INITIAL_BLANK_PENALTY = 1;

/** Log-probabilities of the best next tokens, and of advancing by 0, 1, 2, ... frames. */
export interface Prediction {
  tokenIds: Int32Array;
  tokenScores: Float32Array;
  durationScores: Float32Array;
}

/** A token-and-duration transducer over one encoded segment. */
export interface Transducer {
  frameCount: number;
  predictNext(frameIndex: number, sequences: TokenSequence[]): Promise<Prediction[]>;
  /** Added to the score of a sequence that has reached the end of the segment. */
  getFinalScore?(sequence: TokenSequence): number;
}

/** The score of each sequence that has reached one frame. */
type HypothesisQueue = Map<TokenSequence, number>;

interface Transition {
  tokenId: number;
  duration: number;
  score: number;
}

/** Alignments of the same sequence are merged by adding their probabilities. */
function insertHypothesis(queue: HypothesisQueue, sequence: TokenSequence, score: number): void {
  const existingScore = queue.get(sequence) ?? -Infinity;
  const difference = Math.abs(score - existingScore);
  queue.set(sequence, Math.max(score, existingScore) + Math.log1p(Math.exp(-difference)));
}

function selectHypotheses(queue: HypothesisQueue): [TokenSequence, number][] {
  return [...queue].sort((left, right) => right[1] - left[1]).slice(0, BEAM_WIDTH);
}

function selectTransitions(sequence: TokenSequence, prediction: Prediction): Transition[] {
  const { tokenIds, tokenScores, durationScores } = prediction;
  const transitions: Transition[] = [];
  tokenIds.forEach((tokenId, rank) => {
    const isBlank = tokenId === BLANK_ID;
    const penalty = isBlank && !sequence.parent ? INITIAL_BLANK_PENALTY : 0;
    for (let duration = isBlank ? 1 : 0; duration < durationScores.length; duration++) {
      const score = tokenScores[rank] + durationScores[duration] - penalty;
      transitions.push({ tokenId, duration, score });
    }
  });
  return transitions.sort((left, right) => right.score - left.score).slice(0, BEAM_WIDTH);
}

/** Ignores the empty sequence, which leads until enough blank penalties have accumulated. */
function findBestScore(queues: HypothesisQueue[]): number {
  let bestScore = -Infinity;
  for (const queue of queues) {
    for (const [sequence, score] of queue) {
      if (sequence.parent) bestScore = Math.max(bestScore, score);
    }
  }
  return bestScore;
}

/**
 * Returns the token ids of the most probable sequence. A hypothesis is dropped when its score is
 * more than `pruningMargin` below that of another at the same or a later frame.
 */
export async function searchTokens(
  transducer: Transducer,
  pruningMargin: number,
): Promise<number[]> {
  const { frameCount } = transducer;
  // The last queue holds the finished hypotheses.
  const queues = Array.from({ length: frameCount + 1 }, (): HypothesisQueue => new Map());
  queues[0].set(new TokenSequence(), 0);

  async function expandQueue(frameIndex: number): Promise<void> {
    const pendingQueues = queues.slice(frameIndex, frameIndex + MAX_DURATION + 1);
    const minScore = findBestScore(pendingQueues) - pruningMargin;
    const hypotheses = selectHypotheses(queues[frameIndex]).filter(([, score]) => score > minScore);
    queues[frameIndex].clear();
    if (hypotheses.length === 0) return;
    const sequences = hypotheses.map(([sequence]) => sequence);
    const predictions = await transducer.predictNext(frameIndex, sequences);
    hypotheses.forEach(([sequence, score], index) => {
      for (const transition of selectTransitions(sequence, predictions[index])) {
        const queue = queues[Math.min(frameIndex + transition.duration, frameCount)];
        insertHypothesis(queue, sequence.appendToken(transition.tokenId), score + transition.score);
      }
    });
  }

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const queue = queues[frameIndex];
    for (let step = 0; step < MAX_STEPS_PER_FRAME && queue.size > 0; step++) {
      await expandQueue(frameIndex);
    }
    queue.forEach((score, sequence) => insertHypothesis(queues[frameIndex + 1], sequence, score));
  }
  const finished = queues[frameCount];
  for (const [sequence, score] of finished) {
    finished.set(sequence, score + (transducer.getFinalScore?.(sequence) ?? 0));
  }
  const [[bestSequence]] = selectHypotheses(finished);
  return bestSequence.listTokenIds();
}
