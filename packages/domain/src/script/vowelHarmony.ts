import { isSuffixChain } from './suffixes';

/** The instrumental ending is front after any stem (жолымен), so it shows no harmony. */
const INSTRUMENTAL_ENDING = /[мбп]ен(?:ен)?$/;

const VELAR_BEFORE = /[қғкг]$/;
const VELAR_AFTER = /^[^аеоұыу]*?([қғкг])/;

const NATIVE_BACK_VERB_IN_I = /^[^вгкфх]?[аоұы][^аеиоуэвгкфх]{1,2}ит$/;

/** Spellings that native words lack, in skeleton letters. */
const LOANWORD_PATTERN = new RegExp(
  [
    '[вфч]|^г|дж|лл|рр',
    '^[^аеоұыйу]{2}', // initial consonant cluster
    '[аеоұыйу].*о', // о after the first syllable
    '[аео][аео]', // adjacent vowels
    '[аео].*[^аеоұыйу]й(?![дтмс]?ы|$)', // и after the first syllable, except in verbs (ериді)
    '[^аеоұыйулмнңр][^аеоұыйу](?![аеоұыйу])', // obstruent cluster in one syllable
    '[кпст][рлн]|[бгд](?![аеоұыйу])', // clusters that native assimilation removes
  ].join('|'),
);

export function hasLoanwordSpelling(skeleton: string): boolean {
  return LOANWORD_PATTERN.test(skeleton);
}

/** The word around a skeleton letter. */
export interface LetterContext {
  /** The Cyrillic spelling chosen for the preceding letters. */
  before: string;
  /** The skeleton of the following letters. */
  after: string;
  hasHamza: boolean;
  isLoanword: boolean;
}

/** Whether the skeleton letter `vowel` (а, о, ұ or ы) stands for its front counterpart. */
export function isFrontVowel(vowel: string, context: LetterContext): boolean {
  const isFirstVowel = !/[аәеоөұүыіэяё]/.test(context.before);
  if (isFirstVowel && context.hasHamza) return true;
  if (vowel === 'ұ' || vowel === 'ы') return isFrontCloseVowel(context, isFirstVowel);
  // ә and ө are rare after the first syllable and absent from Russian loanwords.
  return isFirstVowel && !context.isLoanword && isFrontOpenVowel(context);
}

function isFrontOpenVowel({ before, after }: LetterContext): boolean {
  const rest = after.replace(INSTRUMENTAL_ENDING, '').replace(/хана.*/, '');
  if (/[қғхиую]/.test(before) || /[ақғ]/.test(rest)) return false;
  // е alone is weak evidence, since foreign names have it too (Паркер). Stems cover those roots.
  return /[кге]/.test(before + rest) && /^[^аеоу]*[ыұң]/.test(rest);
}

function isFrontCloseVowel({ before, after }: LetterContext, isFirstVowel: boolean): boolean {
  const rest = after.replace(INSTRUMENTAL_ENDING, '');
  // Loanwords in -ог and -ок take a back possessive: каталогы, кубогы.
  if (before.endsWith('ог') && !/[ек]/.test(rest)) return false;
  const velar = VELAR_BEFORE.exec(before)?.[0] ?? VELAR_AFTER.exec(rest)?.[1];
  if (velar) return velar === 'к' || velar === 'г';
  // Later letters count only if they are suffixes: the second root of a compound is independent.
  const nextMarker = /[аоқғекг]/.exec(rest.replace(/хана.*/, ''))?.[0];
  if (nextMarker && (isFirstVowel || isSuffixChain(`ы${rest}`))) return 'екг'.includes(nextMarker);
  // After и, the genitive marks a noun (Фарабидің) and -тын marks a verb (танитын).
  if (/[^қғ]ид$/.test(before) && rest === 'ң') return true;
  if (NATIVE_BACK_VERB_IN_I.test(before) && rest.startsWith('н')) return false;
  return isFirstVowel ? /[кг][^у]*$/.test(before) : endsInFrontSyllable(before);
}

function endsInFrontSyllable(spelling: string): boolean {
  // The surname endings -ов and -ев pass on the harmony of the stem: Тоқаевтың, Әуезовтің.
  const stem = spelling.replace(/(?<=...)[ео]в(?=[тс]?$)/, '');
  // In a closed syllable у is the back vowel of a loanword: референдумның, ресурстың.
  if (/[^аәеоөұүыіи]у(?:[^аәеоөұүыіиэяюь]{2,}|[рт])$/.test(stem)) return false;
  if (/(?:[әеөүіэ]|ль|[бдлнтш]ю)[^аоұыяёқғ]*$/.test(stem)) return true;
  // Loanwords whose last vowel is и take front suffixes (аспиринді); verbs do not (оқиды).
  return /[^қғ]и(?:[^аоұыяёухқғ]{2,}|[бвзклнпрстф])$|кт[ыі]?с?$/.test(stem);
}
