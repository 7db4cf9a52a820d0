import { getText, hasChinese, removeSpacing, type TextSpan } from '../layout/textSpan';
import { findMisreadTerm, findTruncatedTerm } from './findMisreadTerm';
import { findTerm, findTermByCode } from './glossaryIndex';

export interface Phrase {
  text: string;
  /** Null when the glossary lacks the text, which the translation model then receives. */
  kk: string | null;
}

const MIN_CERTAIN_CONFIDENCE = 0.9;
const MAX_NAME_LENGTH = 40;

/** Each pattern captures a prefix, a core name and a suffix. */
const NEUTRAL_AFFIX_PATTERNS = [
  /^()(.+)([(（][^(（]*(?:法|进口|国产|集采|基|[甲乙丙]类?)[)）]?)$/,
  /^()(.+?)((?:定量)?(?:测定|检测|检查)|定量|定性)$/,
  /^(血清|血浆|全血|一次性(?:使用)?(?:无菌)?)(.+)()$/,
];
/** These affixes change the meaning, so the Kazakh name keeps them. */
const QUALIFIER_PATTERNS = [
  /^()(.+)([(（][^(（]+)$/,
  /^()(.*\p{sc=Han})(\P{sc=Han}+)$/u,
  /^(\P{sc=Han}+)(\p{sc=Han}.*)()$/u,
  /^()(.{2,}?)((?:缓释|肠溶|分散|软)?(?:片|胶囊)|颗粒|注射液|口服液|糖浆|软膏|乳膏|滴眼液|滴鼻液)$/,
];

/** Translates a printed name with the glossary, and corrects a misread character in `text`. */
export function translateName(span: TextSpan): Phrase {
  // The recognizer's alphabet has no γ, and it cannot tell l from I.
  const text = removeSpacing(getText(span))
    .replace(/(?<![A-Za-z])[YyVv] ?(?=-?谷氨|-GT)/, 'γ')
    .replace(/^C[I1]$/, 'Cl');
  if (!hasChinese(text)) return { text, kk: findTermByCode(text)?.kk ?? text };
  const uncertainCharacters = getText(
    span.filter(({ confidence }) => confidence < MIN_CERTAIN_CONFIDENCE),
  );
  return (
    findExactName(text) ??
    matchName(text, (core) => findInexactPhrase(core, uncertainCharacters)) ?? { text, kk: null }
  );
}

export function findExactName(text: string): Phrase | undefined {
  return matchName(text, (core) => {
    const term = findTerm(core);
    return term && { text: core, kk: term.kk };
  });
}

function findInexactPhrase(text: string, uncertainCharacters: string): Phrase | undefined {
  const truncatedTerm = findTruncatedTerm(text);
  if (truncatedTerm) return { text, kk: truncatedTerm.kk };
  const term = findMisreadTerm(text, uncertainCharacters);
  return term && { text: term.zh, kk: term.kk };
}

/** Applies `findPhrase` to the text, then to what remains as affixes are removed one at a time. */
function matchName(
  text: string,
  findPhrase: (core: string) => Phrase | undefined,
  visitedTexts: Set<string> = new Set(),
): Phrase | undefined {
  if (text.length > MAX_NAME_LENGTH || visitedTexts.has(text)) return undefined;
  visitedTexts.add(text);
  const phrase = findPhrase(text);
  if (phrase) return phrase;
  for (const pattern of [...NEUTRAL_AFFIX_PATTERNS, ...QUALIFIER_PATTERNS]) {
    const [, prefix, core, suffix] = pattern.exec(text) ?? [];
    const corePhrase = core && matchName(core, findPhrase, visitedTexts);
    if (!corePhrase) continue;
    const qualifier = QUALIFIER_PATTERNS.includes(pattern)
      ? translateQualifier(prefix + suffix)
      : '';
    if (qualifier === undefined) continue;
    return {
      text: prefix + corePhrase.text + suffix,
      kk: qualifier ? `${corePhrase.kk} (${qualifier})` : corePhrase.kk,
    };
  }
  return undefined;
}

function translateQualifier(affix: string): string | undefined {
  const text = affix.replace(/[()（）]|^-|-$/g, '');
  return hasChinese(text) ? findTerm(text)?.kk : text;
}
