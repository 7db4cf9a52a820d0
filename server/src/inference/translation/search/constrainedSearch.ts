import {
  EMPTY_SEQUENCE,
  extendSequence,
  selectTopIds,
  type SentenceSearch,
  type TokenSequence,
} from './sentenceSearch';
import {
  computePartialProgress,
  isSatisfied,
  proposeStemIds,
  type StemConstraint,
} from './stemConstraint';

interface ConstrainedSearchOptions {
  beamWidth: number;
  stems: StemConstraint[];
  bannedStrings: string[];
  decodeIds: (ids: number[]) => string;
}

interface Candidate {
  sequence: TokenSequence;
  missingStems: StemConstraint[];
  isBanned: boolean;
  /** Twice the count of generated stems, plus 1 while the sequence is inside another stem. */
  progressLevel: number;
  objective: number;
}

/** The log-probability that the search gives up to generate one stem. */
const STEM_REWARD = 32;

function compareObjectives(first: Candidate, second: Candidate): number {
  return second.objective - first.objective;
}

function scoreSequence(sequence: TokenSequence, options: ConstrainedSearchOptions): Candidate {
  const text = ` ${options.decodeIds(sequence.ids).toLowerCase()}`;
  const missingStems = options.stems.filter((stem) => !isSatisfied(stem, text));
  const satisfiedCount = options.stems.length - missingStems.length;
  const partialShares = missingStems.map((stem) => computePartialProgress(sequence, stem));
  const progress = satisfiedCount + Math.max(0, ...partialShares);
  return {
    sequence,
    missingStems,
    isBanned: options.bannedStrings.some((banned) => text.includes(banned)),
    progressLevel: 2 * satisfiedCount + Number(progress > satisfiedCount),
    objective: sequence.logProbability + STEM_REWARD * progress,
  };
}

/** A stem may not cut off a word that `nextId` would continue, nor trail a finished sentence. */
function isStemPosition(
  { ids }: TokenSequence,
  nextId: number,
  { decodeIds }: ConstrainedSearchOptions,
): boolean {
  const text = decodeIds(ids);
  if (/[.?!。？！]$/.test(text)) return false;
  return (
    !/\p{Cased}$/u.test(text) || !/^\p{Cased}/u.test(decodeIds([...ids, nextId]).slice(text.length))
  );
}

/**
 * Takes the best candidate of every progress level, then every second best, and so on.
 * Ranking by objective alone would put all stems at the start of the sentence.
 */
function allocateBeam(candidates: Candidate[], beamWidth: number): Candidate[] {
  const countsByProgress = new Map<number, number>();
  return candidates
    .toSorted(compareObjectives)
    .map((candidate) => {
      const rank = countsByProgress.get(candidate.progressLevel) ?? 0;
      countsByProgress.set(candidate.progressLevel, rank + 1);
      return { candidate, rank };
    })
    .sort((first, second) => first.rank - second.rank)
    .slice(0, beamWidth)
    .map(({ candidate }) => candidate);
}

/** Beam search that rewards required stems and discards sequences with a banned string. */
export function createConstrainedSearch(options: ConstrainedSearchOptions): SentenceSearch {
  const { beamWidth, stems } = options;
  let active = [scoreSequence(EMPTY_SEQUENCE, options)];
  let finished: Candidate[] = [];

  function expandCandidates(distributions: Float32Array[]): Candidate[] {
    return active.flatMap(({ sequence, missingStems }, index) => {
      const topIds = selectTopIds(distributions[index], beamWidth);
      const canStartStem = topIds.slice(0, 2).some((id) => isStemPosition(sequence, id, options));
      const nextIds = new Set([
        ...topIds,
        ...missingStems.flatMap((stem) => proposeStemIds(sequence, stem, canStartStem)),
      ]);
      return Array.from(nextIds, (id) =>
        scoreSequence(extendSequence(sequence, index, id, distributions[index]), options),
      );
    });
  }

  function canImproveResult({ sequence }: Candidate): boolean {
    const upperBound = sequence.logProbability + STEM_REWARD * stems.length;
    return !sequence.isFinished && upperBound > (finished.at(0)?.objective ?? -Infinity);
  }

  return {
    getActiveSequences: () => active.map(({ sequence }) => sequence),
    advanceStep(distributions) {
      const candidates = expandCandidates(distributions).filter(({ isBanned }) => !isBanned);
      finished = [...finished, ...candidates.filter(({ sequence }) => sequence.isFinished)]
        .sort(compareObjectives)
        .slice(0, beamWidth);
      active = allocateBeam(candidates.filter(canImproveResult), beamWidth);
    },
    getRankedSequences() {
      const sequences = [...finished, ...active].map(({ sequence }) => sequence);
      return sequences.length > 0 ? sequences.slice(0, beamWidth) : [EMPTY_SEQUENCE];
    },
  };
}
