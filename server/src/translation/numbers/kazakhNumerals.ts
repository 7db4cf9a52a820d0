import { compileWordPattern } from '../wordPattern';
import { findSpans, type NumberSpan } from './numberSpan';

// prettier-ignore
const VALUES_BY_STEM: Record<string, number> = {
  нөл: 0, бір: 1, екі: 2, үш: 3, төрт: 4, бес: 5, алты: 6, жеті: 7, сегіз: 8, тоғыз: 9,
  он: 10, жиырма: 20, отыз: 30, қырық: 40, елу: 50, алпыс: 60, жетпіс: 70, сексен: 80, тоқсан: 90,
  жүз: 100, мың: 1e3, миллион: 1e6, млн: 1e6, миллиард: 1e9, млрд: 1e9,
  екеу: 2, алтау: 6, жетеу: 7, қырқ: 40, жарты: 0.5, жарым: 0.5,
  қос: 2, жұп: 2, егіз: 2, ширек: 4, жалғыз: 1, алғашқы: 1,
};

const ORDINAL_OR_COLLECTIVE = '(?:(?:сы|[ыі])?нш[ыі]|[ае]у)?';
const POSSESSIVE = '(?:[лдт][ае]р)?(?:с?[ыі]|[ыі]?[мң][ыі]з)?';
const CASE =
  '(?:[ндт][ыі]ң?|[ғгқкн][ае]|н|н?[дт][ае](?:[ғг][ыі]|м[ыі]н|й)?|[ндт][ае]н|[мбп]ен|[лдт][ыі][қк])?';
/** After бүтін ("whole"), оннан and жүзден name the decimal position. */
const NUMERAL = compileWordPattern(
  `(?!(?<=бүтін )(?:оннан|жүзден))(${Object.keys(VALUES_BY_STEM).join('|')})(${ORDINAL_OR_COLLECTIVE}${POSSESSIVE}${CASE}|лай)`,
  'g',
);

/** Forms of "he", "for", "gold" and "face" that look like inflected numerals. */
const HOMOGRAPH = /^(?:оны|оның|онымен|ондай|ондағы|үшін|алтын|алтыннан|бірлік|жүздер.*|қос.+)$/;
const AMBIGUOUS_FORM =
  /^(?:бір.*|екінші.*|екеу.*|онда|жүзі.*|тоқсан.+|қырқ[ыа]|жарты.+|.+[лдт][ыі][қк]|қос|(?:жұп|егіз|ширек|жалғыз|алғашқы).*)$/;

export function findKazakhNumerals(text: string): NumberSpan[] {
  return findSpans(text, NUMERAL, ([word, stem, suffix]) => {
    if (HOMOGRAPH.test(word)) return undefined;
    const isDefinite = !AMBIGUOUS_FORM.test(word);
    return { value: VALUES_BY_STEM[stem], isDefinite, isClosed: suffix !== '' };
  });
}
