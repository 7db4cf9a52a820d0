import type { SpokenLanguage } from '@tildes/domain/languages';
import type { Sentence } from '../checks/sentence';
import { compileWordPattern } from '../wordPattern';

const KAZAKH_SPEECH_WORDS = '^мен|мен(?:ің|і|де|ен)|маған|сіз~|сен|сенің|саған|ғой|жаңағы';
/** First-person and polite endings at the end of a clause: келемін, бардым, отырыңыз. */
const KAZAKH_PERSONAL_VERB = '~(?:[аейпн][мпб][ыі]н|[дт][ыі]м|ң[ыі]з(?:ш[ыі])?)(?=[,.!]|$)';

/** In English and Russian, such markers do not predict that the adapter helps. */
const SPEECH_MARKERS: Partial<Record<SpokenLanguage, RegExp>> = {
  kk: compileWordPattern(`${KAZAKH_SPEECH_WORDS}|${KAZAKH_PERSONAL_VERB}|\\?$`),
  zh: /^你|您|我(?![们国])|(?<![申邀聘])请(?!求)|[吧呢啊呀嘛][，。！]|？$/,
};

/** Whether `sentence` has the speaker, the listener, a request, a question or a spoken particle. */
export function hasSpeechMarker({ text, language }: Sentence): boolean {
  return SPEECH_MARKERS[language]?.test(text) ?? false;
}
