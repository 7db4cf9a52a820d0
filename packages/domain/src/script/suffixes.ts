// The patterns match skeletons (see skeleton.ts), in which ы stands for і too.
const DERIVATION = '(?:шыл?|[лдт]ы[қкғг]?|сыз|[лдт][ае]с|хана){0,3}';

const SURNAME = '(?:[ео]в(?:на|йч|а)?)?';

const VERB_STEM = '(?:[лдт][ае])?(?:ы?[лнс]|[дт]ыр|[ғгқк]ыз|т){0,3}(?:[мбп][ае])?';
const VERB_ENDING =
  '(?:у|[ғгқк][ае](?:н|лы)|[аей](?:тын|йы[нқк])?|ы?п|[ае]?р|с|[дт]ы[қк]?|с[ае][қк]?|сын|[мбп][ае][қк]|ы?ңыз)';

const PLURAL = '(?:[лдт][ае]р)?';
const POSSESSIVE = '(?:ы?[мң](?:ыз)?|с?ы)?';
const ATTRIBUTIVE = '(?:н?[дт][ае][ғг]ы(?:л[ае]р)?)?';
const CASE = '(?:[ндт]ың?|[ғгқкн]?[ае]|н|н?[дт][ае]й?|[ндт][ае]н|[мбп]ен|н?ш[ае]|[ндт]ыкы)?';
const PERSON = '(?:[мбп]ы[нз]|сы[ңз](?:д[ае]р)?)?';

const INFLECTION = `${PLURAL}${POSSESSIVE}${ATTRIBUTIVE}${CASE}${PERSON}`;

const NOUN_SUFFIX_CHAIN = new RegExp(`^${SURNAME}${DERIVATION}${INFLECTION}$`);
const SUFFIX_CHAIN = new RegExp(
  `^${DERIVATION}(?:${VERB_STEM}${VERB_ENDING}${DERIVATION})?${INFLECTION}$`,
);

/** Whether `skeleton` is a suffix chain without verb suffixes. */
export function isNounSuffixChain(skeleton: string): boolean {
  return NOUN_SUFFIX_CHAIN.test(skeleton);
}

/** Whether `skeleton` is empty or a sequence of Kazakh suffixes in their grammatical order. */
export function isSuffixChain(skeleton: string): boolean {
  return SUFFIX_CHAIN.test(skeleton);
}
