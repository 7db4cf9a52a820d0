import { convertCyrillicToSkeleton } from './skeleton';
import { isNounSuffixChain, isSuffixChain } from './suffixes';

/** Roots and prefixes that start compounds freely. None of their compounds has a hamza. */
const INITIAL_ROOTS = indexRoots(`
  әуе әлде бейне еш көк көп өнер төле
  авиа авто агро анти аудио аэро био видео гидро гипер кибер кино космо макро мега микро мульти нано
  нейро радио супер теле термо ультра фото экс электро этно
`);

/** Roots that end compounds, personal names and place names: жарыссөз, Берікұлы, Аралтөбе. */
const FINAL_ROOTS = indexRoots(`
  бек гүл ұлы қызы дәулет мұрат сәуле сұлтан кент көл төбе өзек өзен
  әйнек әлем бұрыш бөлшек жүйе көңіл қазақ көже көрпе мәлім сөз сүйек түрлі түсті шөп
`);

const INITIAL_ROOT = new RegExp(`^(?:${[...INITIAL_ROOTS.keys()].join('|')})(?!тс)(?=[^ыйу]...)`);
const FINAL_ROOT = new RegExp(`(?<=...|^ақ)(?:${[...FINAL_ROOTS.keys()].join('|')})`);

function indexRoots(roots: string): Map<string, string> {
  return new Map(
    roots
      .trim()
      .split(/\s+/)
      .map((root) => [convertCyrillicToSkeleton(root), root]),
  );
}

/** A known Cyrillic `root`, and the skeletons of the letters before and after it. */
interface Compound {
  head: string;
  root: string;
  tail: string;
}

function splitAtRoot(
  skeleton: string,
  pattern: RegExp,
  roots: Map<string, string>,
): Compound | undefined {
  const match = pattern.exec(skeleton);
  if (!match) return undefined;
  return {
    head: skeleton.slice(0, match.index),
    root: roots.get(match[0]) ?? match[0],
    tail: skeleton.slice(match.index + match[0].length),
  };
}

/** Splits `skeleton` after a known first root. The tail is a word of its own. */
export function splitAtInitialRoot(skeleton: string): Compound | undefined {
  const compound = splitAtRoot(skeleton, INITIAL_ROOT, INITIAL_ROOTS);
  return compound && !isSuffixChain(compound.tail) ? compound : undefined;
}

/** Splits `skeleton` around a known last root. The tail holds only suffixes. */
export function splitAtFinalRoot(skeleton: string): Compound | undefined {
  const compound = splitAtRoot(skeleton, FINAL_ROOT, FINAL_ROOTS);
  return compound && isNounSuffixChain(compound.tail) ? compound : undefined;
}
