import type { Transducer } from './beamSearch';
import type { TokenSequence } from './tokenSequence';

export interface HotwordList {
  phrases: string[];
  /** Added to the log-probability of a hypothesis for each character of a matched phrase. */
  bonusPerCharacter: number;
}

interface MatchState {
  /** The longest suffix of the text that is a proper prefix of a phrase. */
  prefix: string;
  /** Keeps a partial match in the beam. It is withdrawn if the phrase is not completed. */
  prefixBonus: number;
  completedBonus: number;
}

const INITIAL_STATE: MatchState = { prefix: '', prefixBonus: 0, completedBonus: 0 };

/** Matches phrases by character, so that every tokenisation of a phrase counts. */
export class HotwordMatcher {
  private readonly phrases: Set<string>;
  private readonly prefixes = new Set(['']);
  private readonly bonusPerCharacter: number;

  /** A match must start at a `wordSeparator`, which is empty for Chinese. */
  constructor(
    { phrases, bonusPerCharacter }: HotwordList,
    private readonly pieces: string[],
    wordSeparator: string,
  ) {
    this.bonusPerCharacter = bonusPerCharacter;
    this.phrases = new Set(phrases.map((phrase) => wordSeparator + phrase.toLowerCase()));
    for (const phrase of this.phrases) {
      for (let end = 1; end < phrase.length; end++) this.prefixes.add(phrase.slice(0, end));
    }
  }

  matchToken({ prefix, completedBonus }: MatchState, tokenId: number): MatchState {
    for (const character of this.pieces[tokenId].toLowerCase().replaceAll('▁', ' ')) {
      prefix += character;
      for (let start = 0; start < prefix.length; start++) {
        const suffix = prefix.slice(start);
        if (this.phrases.has(suffix)) completedBonus += this.computeBonus(suffix);
      }
      while (!this.prefixes.has(prefix)) prefix = prefix.slice(1);
    }
    return { prefix, prefixBonus: this.computeBonus(prefix), completedBonus };
  }

  private computeBonus(text: string): number {
    return this.bonusPerCharacter * text.trim().length;
  }
}

/** Adds to each token's score the change in hotword bonus that the token causes. */
export function addHotwordBias(transducer: Transducer, matcher: HotwordMatcher): Transducer {
  const states = new Map<TokenSequence, MatchState>();

  function getState(sequence: TokenSequence): MatchState {
    if (!sequence.parent) return INITIAL_STATE;
    const state =
      states.get(sequence) ?? matcher.matchToken(getState(sequence.parent), sequence.lastTokenId);
    states.set(sequence, state);
    return state;
  }

  function getBonus(sequence: TokenSequence): number {
    const { prefixBonus, completedBonus } = getState(sequence);
    return prefixBonus + completedBonus;
  }

  return {
    frameCount: transducer.frameCount,
    getFinalScore: (sequence) => -getState(sequence).prefixBonus,
    predictNext: async (frameIndex, sequences) => {
      const predictions = await transducer.predictNext(frameIndex, sequences);
      return predictions.map(({ tokenIds, tokenScores, durationScores }, index) => {
        const sequence = sequences[index];
        const biasedScores = tokenScores.map(
          (score, rank) =>
            score + getBonus(sequence.appendToken(tokenIds[rank])) - getBonus(sequence),
        );
        return { tokenIds, tokenScores: biasedScores, durationScores };
      });
    },
  };
}
