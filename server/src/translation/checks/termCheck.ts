import { convertCyrillicToSkeleton } from '@tildes/domain/script/skeleton';
import { isSuffixChain } from '@tildes/domain/script/suffixes';
import glossary from '../generated/glossary.json';
import { mapLanguages, type ByLanguage } from '../wordPattern';
import type { Sentence } from './sentence';

/** A Chinese stem is a substring; any other is a space-separated list of word prefixes. */
export interface GlossaryTerm {
  category: string;
  /** The preferred name comes first. */
  names: ByLanguage<string[]>;
  /** Stems that surely name the term. */
  sourceStems: ByLanguage<string[]>;
  /** Stems that a translation may use for it, the preferred one first. */
  targetStems: ByLanguage<string[]>;
}

const ENGLISH_OR_RUSSIAN_ENDING = /^(?:[aec]?s?|ed|ing|[аеиоуыьюяй]{0,2}(?:[вмх]|ми|го|му)?)$/;
const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });
const TERMS: GlossaryTerm[] = glossary;

/** Longest first, so that 糖尿病 ("diabetes") is not also read as 尿 ("urine"). */
const SOURCE_STEMS = mapLanguages((language) =>
  TERMS.flatMap((term) =>
    term.sourceStems[language].map((stem) => ({ term, stem, firstWord: stem.split(' ')[0] })),
  ).sort((first, second) => second.stem.length - first.stem.length),
);

/** The pattern's capture group is the ending of the stem's last word. */
function compileStem(stem: string, { language }: Sentence): RegExp {
  const literal = stem.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  if (language === 'zh') return new RegExp(`${literal}()`, 'gu');
  return new RegExp(`(?<!\\p{L})${literal.replaceAll(' ', '\\p{L}*[ -]')}(\\p{L}*)`, 'gu');
}

function isInflection(ending: string, { language }: Sentence): boolean {
  return language === 'kk'
    ? isSuffixChain(convertCyrillicToSkeleton(ending))
    : ENGLISH_OR_RUSSIAN_ENDING.test(ending);
}

/** Rejects a short stem inside a long word (汗 in 阿富汗) or across two (中国 in 发展中国家). */
function isChineseWord(text: string, offset: number, stem: string): boolean {
  const words = wordSegmenter.segment(text);
  const first = words.containing(offset)?.segment ?? '';
  const last = words.containing(offset + stem.length - 1)?.segment ?? '';
  if (stem.length === 1) return first.length <= 2;
  return stem.length > 2 || first.includes(stem) || first + last === stem;
}

/** Returns one list for each stem found: the terms, usually one, that the stem names. */
export function findTerms(sentence: Sentence): GlossaryTerm[][] {
  const stems = SOURCE_STEMS[sentence.language].filter(({ firstWord }) =>
    sentence.text.includes(firstWord),
  );
  const foundStems = new Set<string>();
  let remainingText = sentence.text;
  for (const { stem } of stems) {
    remainingText = remainingText.replace(
      compileStem(stem, sentence),
      (match, ending: string, offset: number) => {
        const isTerm =
          sentence.language === 'zh'
            ? isChineseWord(sentence.text, offset, stem)
            : isInflection(ending, sentence);
        if (!isTerm) return match;
        foundStems.add(stem);
        return '_'.repeat(match.length);
      },
    );
  }
  return Array.from(foundStems, (foundStem) =>
    stems.filter(({ stem }) => stem === foundStem).map(({ term }) => term),
  );
}

function containsTerm(sentence: Sentence, term: GlossaryTerm): boolean {
  return term.targetStems[sentence.language].some((stem) =>
    compileStem(stem, sentence).test(sentence.text),
  );
}

export function findMissingTerms(sentence: Sentence, other: Sentence): GlossaryTerm[] {
  return findTerms(sentence)
    .filter((terms) => !terms.some((term) => containsTerm(other, term)))
    .map(([term]) => term);
}
