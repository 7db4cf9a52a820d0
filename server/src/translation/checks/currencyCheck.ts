import { CURRENCIES } from '../numbers/currencies';
import { matchesPattern, type Sentence } from './sentence';

/** Without a number before them, 块 and 元 are ordinary words; ¥ is both yuan and yen. */
const AMBIGUOUS_NAMES = /块(?!钱)|(?<![美欧日澳加港])元|[¥￥]/g;

/** Whether `sentence` names a currency, with or without an amount, that `other` does not. */
export function hasMissingCurrency(sentence: Sentence, other: Sentence): boolean {
  const unambiguous = { ...sentence, text: sentence.text.replace(AMBIGUOUS_NAMES, '') };
  return CURRENCIES.some(
    ({ patterns }) => matchesPattern(unambiguous, patterns) && !matchesPattern(other, patterns),
  );
}
