import {
  EMPTY_SEQUENCE,
  extendSequence,
  selectTopIds,
  type SentenceSearch,
  type TokenSequence,
} from './sentenceSearch';

const LENGTH_PENALTY_EXPONENT = 0.6;

function computeLengthNormalizedScore({ ids, logProbability }: TokenSequence): number {
  return logProbability / ((5 + ids.length) / 6) ** LENGTH_PENALTY_EXPONENT;
}

/** The length penalty applies only to the final ranking, so a finished sequence can be displaced. */
export function createBeamSearch(beamWidth: number): SentenceSearch {
  let beam = [EMPTY_SEQUENCE];
  const getActiveSequences = (): TokenSequence[] => beam.filter(({ isFinished }) => !isFinished);

  return {
    getActiveSequences,
    advanceStep(distributions) {
      const extensions = getActiveSequences().flatMap((sequence, index) =>
        selectTopIds(distributions[index], beamWidth).map((id) =>
          extendSequence(sequence, index, id, distributions[index]),
        ),
      );
      beam = [...beam.filter(({ isFinished }) => isFinished), ...extensions]
        .sort((first, second) => second.logProbability - first.logProbability)
        .slice(0, beamWidth);
    },
    getRankedSequences: () =>
      beam.toSorted(
        (first, second) =>
          computeLengthNormalizedScore(second) - computeLengthNormalizedScore(first),
      ),
  };
}
