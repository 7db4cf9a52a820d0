import { type Spelling, spellFragment } from './loanwordFragments';
import { convertCyrillicToSkeleton } from './skeleton';
import { isSuffixChain } from './suffixes';
import { hasLoanwordSpelling, isFrontVowel, type LetterContext } from './vowelHarmony';

const FRONT_VOWELS: Record<string, string> = { а: 'ә', о: 'ө', ұ: 'ү', ы: 'і' };
const IOTATED_VOWELS: Record<string, string> = { а: 'я', у: 'ю' };

/** Names that keep an initial е despite a loanword spelling: Ербол, Есенов, Евгений. */
const AFTER_INITIAL_YE = /^(?:[вуңжзш]|[рс][^айкптх]|[кл][ыа]|г[дыж])|[ео]в|^.?[қғұ]/;

/**
 * Spells `skeleton` in Cyrillic by rule. `stem` is the known spelling of the word's start, which
 * `skeleton` continues; the result includes it.
 */
export function spellSkeleton(skeleton: string, hasHamza: boolean, stem = ''): string {
  const isLoanword = hasLoanwordSpelling(skeleton);
  const word = convertCyrillicToSkeleton(stem) + skeleton;
  let before = stem;
  let index = word.length - skeleton.length;
  while (index < word.length) {
    const context = { before, after: word.slice(index + 1), hasHamza, isLoanword };
    const [text, letterCount] = spellFragment(word, index) ?? spellLetter(word[index], context);
    before += text;
    index += letterCount;
  }
  // A final soft sign drops before a vowel suffix: медаль, медалі.
  return before.replace(/ь(?=[ыі])/, '');
}

function spellLetter(letter: string, context: LetterContext): Spelling {
  const { before, after, isLoanword } = context;
  if (letter in FRONT_VOWELS) {
    return [isFrontVowel(letter, context) ? FRONT_VOWELS[letter] : letter, 1];
  }
  if (letter === 'й') return spellYeh(context);
  if (letter === 'т' && startsAffricate(context)) return ['ц', 2];
  if (letter === 'с' && before.endsWith('н') && after.startsWith('йа')) return ['ц', 1];
  if (letter === 'е' && before === '' && isLoanword && !AFTER_INITIAL_YE.test(after)) {
    return ['э', 1];
  }
  return [letter, 1];
}

/** Native тс arises only before a suffix (айтса, сәтсіз); elsewhere it is ц. */
function startsAffricate({ before, after, isLoanword }: LetterContext): boolean {
  if (!after.startsWith('с')) return false;
  if (before === '' || /^с[йу]/.test(after)) return true;
  if (before.endsWith('и')) return /^с[ае]/.test(after);
  return isLoanword && after.startsWith('се') && !isSuffixChain(after);
}

/** The Arabic letter yeh stands for и, й, ий and the first half of я and ю. */
function spellYeh({ before, after, hasHamza, isLoanword }: LetterContext): Spelling {
  const iotatedVowel = IOTATED_VOWELS[after.charAt(0)];
  if (!iotatedVowel) {
    if (/..[сц]к$/.test(before) && isSuffixChain(after)) return ['ий', 1];
    return [/[аәеоөұүыіэяю]$/.test(before) && !/^(?:нг|зм)/.test(after) ? 'й' : 'и', 1];
  }
  if (iotatedVowel === 'я' && hasHamza && !/[әөүі]/.test(before)) return ['и', 1];
  if (/(?:^|[аәеоөұүыіэуяюиь])$/.test(before)) return [iotatedVowel, 2];
  // Latin roots have ля here: поляр, изолятор.
  if (/[уои]л$/.test(before) && /^а[рт]/.test(after)) return ['я', 2];
  // Loanwords have ия at the end of the stem (партия) and иа inside it (диабет, филиал).
  const endsStem = isSuffixChain(after.slice(1)) && !/^.(?:л(?![аы])|н(?!ы)|т)/.test(after);
  if (isLoanword && !endsStem) return [iotatedVowel === 'я' ? 'иа' : 'ю', 2];
  return [`и${iotatedVowel}`, 2];
}
