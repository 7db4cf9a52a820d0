import { amplifyQuietAudio } from './amplification';
import { searchTokens } from './beamSearch';
import { computeFeatures } from './features';
import { addHotwordBias, HotwordMatcher } from './hotwords';
import type { HotwordList } from './hotwords';
import { appendPadding } from './padding';
import type { SpeechModel } from './speechModel';
import { decodeTokens, joinSegmentTexts } from './textAssembly';
import { createTransducer } from './transducer';

const PLAIN_SEARCH = { topTokenCount: 4, pruningMargin: 3 };
/** A hotword's bonus can promote a hypothesis whose first tokens score low. */
const HOTWORD_SEARCH = { topTokenCount: 16, pruningMargin: Infinity };

/** Resolves to the transcript of the speech segments of one recording. */
export type LanguageRecognizer = (segments: Float32Array[], deadline: number) => Promise<string>;

export function createLanguageRecognizer(
  model: SpeechModel,
  wordSeparator: string,
  hotwords?: HotwordList,
): LanguageRecognizer {
  const matcher = hotwords && new HotwordMatcher(hotwords, model.pieces, wordSeparator);
  const { topTokenCount, pruningMargin } = matcher ? HOTWORD_SEARCH : PLAIN_SEARCH;

  return async (segments, deadline) => {
    const texts: string[] = [];
    for (const samples of segments) {
      const features = computeFeatures(appendPadding(amplifyQuietAudio(samples)));
      const transducer = await createTransducer({ model, topTokenCount, deadline }, features);
      const biased = matcher ? addHotwordBias(transducer, matcher) : transducer;
      texts.push(decodeTokens(await searchTokens(biased, pruningMargin), model.pieces));
    }
    return joinSegmentTexts(texts, wordSeparator);
  };
}
