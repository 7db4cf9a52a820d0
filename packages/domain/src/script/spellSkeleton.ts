import { isSuffixChain } from './suffixes';
import { hasLoanwordSpelling, isFrontVowel, type LetterContext } from './vowelHarmony';

const FRONT_VOWELS: Record<string, string> = { а: 'ә', о: 'ө', ұ: 'ү', ы: 'і' };
const IOTATED_VOWELS: Record<string, string> = { а: 'я', у: 'ю' };

/** A Cyrillic spelling and the number of skeleton letters that it covers. */
type Spelling = [text: string, letterCount: number];

/**
 * Spells `skeleton` in Cyrillic by rule. `stem` is the known spelling of the word's start, which
 * `skeleton` continues; the result includes it.
 */
export function spellSkeleton(skeleton: string, hasHamza: boolean, stem = ''): string {
  const isLoanword = hasLoanwordSpelling(skeleton);
  let before = stem;
  let index = 0;
  while (index < skeleton.length) {
    const context = { before, after: skeleton.slice(index + 1), hasHamza, isLoanword };
    const [text, letterCount] = spellLetter(skeleton[index], context);
    before += text;
    index += letterCount;
  }
  return before;
}

function spellLetter(letter: string, context: LetterContext): Spelling {
  const { before, after } = context;
  if (letter in FRONT_VOWELS)
    return [isFrontVowel(letter, context) ? FRONT_VOWELS[letter] : letter, 1];
  if (letter === 'й') return spellYeh(context);
  // Native тс arises only before a suffix (айтса, сәтсіз).
  if (letter === 'т' && (before === '' ? /^с/ : /^с[йоу]/).test(after)) return ['ц', 2];
  if (letter === 'с' && before.endsWith('н') && after.startsWith('йа')) return ['ц', 1];
  if (letter === 'е' && before === '' && context.isLoanword && !/^[ву]|[ео]в/.test(after)) {
    return ['э', 1];
  }
  return [letter, 1];
}

/** The Arabic letter yeh stands for и, й and the first half of я and ю. */
function spellYeh({ before, after, hasHamza, isLoanword }: LetterContext): Spelling {
  const iotatedVowel = IOTATED_VOWELS[after.charAt(0)];
  if (!iotatedVowel) return [/[аәеоөұүыіэяю]$/.test(before) ? 'й' : 'и', 1];
  if (iotatedVowel === 'я' && hasHamza && !/[әөүі]/.test(before)) return ['и', 1];
  if (/(?:^|[аәеоөұүыіэуяюиь])$/.test(before)) return [iotatedVowel, 2];
  // Loanwords have ия at the end of the stem (партия) and иа inside it (диабет).
  if (isLoanword && !isSuffixChain(after.slice(1))) {
    return iotatedVowel === 'я' ? ['иа', 2] : ['ю', 2];
  }
  return [`и${iotatedVowel}`, 2];
}
