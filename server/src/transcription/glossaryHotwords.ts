import type { HotwordList } from '../inference/speech/hotwords';
import glossary from '../translation/generated/glossary.json';

/** Shorter terms are too easily substituted for other words that sound alike. */
const MIN_CHINESE_TERM_LENGTH = 3;

/** Only Chinese has hotwords: elsewhere they insert as many false terms as they recover. */
export const CHINESE_HOTWORDS: HotwordList = {
  phrases: glossary
    .flatMap((term) => term.names.zh)
    .filter((name) => name.length >= MIN_CHINESE_TERM_LENGTH),
  bonusPerCharacter: 1,
};
