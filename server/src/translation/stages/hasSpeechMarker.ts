import type { SpokenLanguage } from '@tildes/domain/languages';
import type { Sentence } from '../checks/sentence';
import { compileWordPattern } from '../wordPattern';

const KAZAKH_PRONOUNS = '^мен|мен(?:ің|і|де|ен)|маған|біз(?:дің|ге)?|сіз~|сен|сенің|саған';
/** Particles, contractions and Russian fillers. */
const KAZAKH_SPOKEN_WORDS = 'ғой|жаңағы|енді|сосын|содан|иә|боп|кеп|короче|просто|вообще|уже|типа';
/** First-person and polite endings: барамыз, бардым, and келемін or отырыңыз at a clause's end. */
const KAZAKH_PERSONAL_VERBS =
  '~[аей][мпб][ыі]з|~[дт][ыі]м|~(?:[аейпн][мпб][ыі]н|ң[ыі]з(?:ш[ыі])?)(?=[,.!]|$)';

/** In English and Russian, such markers do not predict that the adapter helps. */
const SPEECH_MARKERS: Partial<Record<SpokenLanguage, RegExp>> = {
  kk: compileWordPattern(`${KAZAKH_PRONOUNS}|${KAZAKH_SPOKEN_WORDS}|${KAZAKH_PERSONAL_VERBS}|\\?$`),
  zh: /^你|您|我(?![们国])|(?<![申邀聘])请(?!求)|[吧呢啊呀嘛][，。！]|？$/,
};

/** Whether `sentence` has the speaker, the listener, a request, a question or a spoken particle. */
export function hasSpeechMarker({ text, language }: Sentence): boolean {
  return SPEECH_MARKERS[language]?.test(text) ?? false;
}
