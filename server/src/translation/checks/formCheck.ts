import { estimateTokenCount } from '../searchCost';
import { compileWords, SCRIPT_PATTERNS } from '../wordPattern';
import { matchesPattern, type Sentence } from './sentence';

/** Text that is legitimate only as a copy of the source: tags, undecodable bytes, control codes. */
const MODEL_ARTIFACT = /<\/?[a-z]+\d*>|[\uFFFD\p{Cc}]/gu;
const REPETITION_LOOP = /(\D{4,60}?)\1{2}|(\D{2,3}?)\2{3}|(\p{Script=Han}{2,3})\3{2}/u;

const MAX_LENGTH_RATIO = 2;
/** Added to both lengths, because short phrases differ by large ratios. */
const LENGTH_SMOOTHING_TOKENS = 3;

const INFORMAL_ADDRESS = compileWords([
  'сен|сені|сенің|саған|сенде|сенен|сенімен(?= бірге)|\\p{L}+[аейн]с[ыі]ң',
  '(?!)',
  '(?!)',
  'ты|теб[яе]|тобой|тво[йяеию]|тво(?:его|ей|их|им|ем)|\\p{L}{2,}[еи]шь(?:ся)?',
]);

export function hasWrongScript(source: Sentence, translation: Sentence): boolean {
  const targetScript = SCRIPT_PATTERNS[translation.language];
  const artifacts = translation.text.match(MODEL_ARTIFACT) ?? [];
  if (artifacts.some((artifact) => !source.text.includes(artifact))) return true;
  // Latin codes and names occur in every language.
  const letters = translation.text.match(/(?!\p{Script=Latin})\p{L}/gu) ?? [];
  const hasForeignLetter = letters.some(
    (letter) =>
      !targetScript.test(letter) &&
      /[\p{Lo}\p{Script=Cyrillic}]/u.test(letter) &&
      !source.text.includes(letter),
  );
  return hasForeignLetter || !(targetScript.test(translation.text) || /\d/.test(translation.text));
}

export function hasWrongLength(source: Sentence, translation: Sentence): boolean {
  const lengths = [source, translation].map(
    ({ text, language }) => estimateTokenCount(text, language) + LENGTH_SMOOTHING_TOKENS,
  );
  return Math.max(...lengths) > MAX_LENGTH_RATIO * Math.min(...lengths);
}

export function hasRepetitionLoop(source: Sentence, translation: Sentence): boolean {
  const isRepetitive = ({ text }: Sentence): boolean =>
    REPETITION_LOOP.test(text.replace(/[\p{P}\s]/gu, ''));
  return isRepetitive(translation) && !isRepetitive(source);
}

/** Chinese is exempt: 你 is not rude to a stranger, as сен and ты are. */
export function hasImpoliteAddress(source: Sentence, translation: Sentence): boolean {
  return matchesPattern(translation, INFORMAL_ADDRESS) && !matchesPattern(source, INFORMAL_ADDRESS);
}
