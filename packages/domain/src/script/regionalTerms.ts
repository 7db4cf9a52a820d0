import type { KazakhLanguage } from '../languages';
import { capitalizeWord, convertScript } from './convertScript';

type StemPair = readonly [standard: string, regional: string];

/** Each pair ends in the same class of sound, so both stems take the same suffixes. */
const REGIONAL_STEMS: StemPair[] = [
  ['қытайша', 'ханзуша'],
  ['қытайлар', 'ханзулар'],
  ['қытай тіл', 'ханзу тіл'],
  ['қытай жазу', 'ханзу жазу'],
  ['қытай иероглиф', 'ханзу иероглиф'],
  ['қытай әліпби', 'ханзу әліпби'],
  ['қытай әріп', 'ханзу әріп'],
  ['қытай сөз', 'ханзу сөз'],
  ['қытай халық республика', 'жұңхуа халық республика'],
  ['қауіп', 'хауіп'],
  ['қаупі', 'хаупі'],
  ['құқық', 'ұқық'],
  ['құқығ', 'ұқығ'],
  ['аурухана', 'шипахана'],
  ['бейжің', 'бейжиң'],
  ['шанхай', 'шаңхай'],
  ['шыңжаң', 'шинжяң'],
];

/** Xinjiang readers use the standard word too, so these are replaced only in input. */
const INPUT_ONLY_STEMS: StemPair[] = [
  ['дәрігер', 'шипагер'],
  ['қатер', 'хатер'],
  ['ұялы телефон', 'қолфон'],
];

/** Xinjiang hospitals use Latin abbreviations, and the Russian ones mean nothing in Arabic letters. */
const OUTPUT_ONLY_STEMS: StemPair[] = [
  ['кт', 'CT'],
  ['мрт', 'MRI'],
  ['днқ', 'DNA'],
  ['экг', 'электрокардиограмма'],
  ['экг-', 'электрокардиограмма'],
  ['удз', 'ультрадыбыс'],
  ['удз-ға', 'ультрадыбысқа'],
  ['удз-да', 'ультрадыбыста'],
  ['удз-мен', 'ультрадыбыспен'],
  ['удз-ны', 'ультрадыбысты'],
  ['удз-сы', 'ультрадыбысы'],
];

/** The suffixes that differ between Қытай and the vowel-final Жұңго and ханзу. */
const CHINA_SUFFIXES: StemPair[] = [
  ['', ''],
  ['ды', 'ны'],
  ['ы', 'сы'],
  ['ымыз', 'мыз'],
];

function inflectChina(regionalStem: string): StemPair[] {
  return CHINA_SUFFIXES.map(([standard, regional]) => [
    `қытай${standard}`,
    regionalStem + regional,
  ]);
}

/** Returns a function that replaces the longest key of `replacements` at the start of each word. */
function createReplacer(replacements: Map<string, string>): (text: string) => string {
  const stems = [...replacements.keys()].sort((left, right) => right.length - left.length);
  const pattern = new RegExp(`(?<![\\u0400-\\u04FF])(?:${stems.join('|')})`, 'gi');
  return (text) =>
    text.replace(pattern, (stem) => {
      const replacement = replacements.get(stem.toLowerCase()) ?? stem;
      return stem === stem.toLowerCase() ? replacement : capitalizeWord(replacement);
    });
}

const TWO_WAY_STEMS = [...REGIONAL_STEMS, ...inflectChina('жұңго')];
const INPUT_STEMS = [...TWO_WAY_STEMS, ...INPUT_ONLY_STEMS, ...inflectChina('ханзу')];

/** Replaces standard Kazakh terms with those used in Xinjiang. Input and output are Cyrillic. */
export const applyRegionalTerms = createReplacer(new Map([...TWO_WAY_STEMS, ...OUTPUT_ONLY_STEMS]));

/** Replaces terms used in Xinjiang with standard Kazakh. Input and output are Cyrillic. */
export const removeRegionalTerms = createReplacer(
  new Map(INPUT_STEMS.map(([standard, regional]) => [regional, standard])),
);

/** Writes standard Cyrillic Kazakh as readers of `target` expect it, in terms and in script. */
export function localizeKazakh(cyrillic: string, target: KazakhLanguage): string {
  return target === 'kk-Arab' ? convertScript(applyRegionalTerms(cyrillic), target) : cyrillic;
}
