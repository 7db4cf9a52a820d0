import { compileWords, type ByLanguage } from '../wordPattern';
import { DEFINITE_KAZAKH_NEGATION, POSSIBLE_KAZAKH_NEGATION } from './kazakhNegation';
import { matchesPattern, splitClauses, type Sentence } from './sentence';

/** Words with 不, 没 or 别 that other languages usually render without a negation. */
const CHINESE_IDIOMS =
  /(.)[不没]\1|不过(?!敏|来|去)|不[错仅但同断久管论然如止时停已禁幸安满适良足全齐孕育调振畅通稳利便明远当相治失堪懈锈朽]|[淹沉埋吞出]没|没收|不少(?!于)|得不行|不(?:寻常|舒服|好意思|客气|小心|得不|得了|一样|一会|耐[受烦]|规[则律]|可(?!以|能)|(?<![降升达]不)到 ?[\d一两二三四五六七八九十半])|[对了]不起|差不多|[忍禁]不住|说不定|怪不得|要不|动不动|没(?:关系|事|问题|准|想到|劲|力气)|没有?(?=[？?])|[特区分性个类级告识差鉴辨派离道]别|千差万别|别[的人处墅名嘌]/g;
const CHINESE_NON_NEGATIONS =
  /不过(?!敏|来|去)|对不起|[特区分性个类级告识差鉴辨]别|别[的人处墅]|[淹沉埋吞]没|未来|非[常洲]|无线/g;

const DEFINITE_NEGATIONS = compileWords(
  [
    DEFINITE_KAZAKH_NEGATION,
    '[不没别勿]|无[法需须]|禁止|严禁|[尚从并]未',
    "(?<!or )not(?! only| just| until)|~n't|cannot|no(?! problem| matter|\\.? ?\\d)|never|nothing|nobody|none|neither",
    '(?<!, пока(?: ~){0,2} )не(?! только| менее| более| позднее| позже| за что| могли бы| подскаж~)|(?<!или )нет|нельзя',
  ],
  'g',
);

/** Anything that can render a negation: affixes, words such as "avoid", and limits such as "at most". */
const POSSIBLE_NEGATIONS = compileWords(
  [
    POSSIBLE_KAZAKH_NEGATION,
    '[不没别勿未无非否]|[禁忌免拒缺失难戒差错避]|暂停|防止|才|只|最多|至少|以内',
    "not|~n't|cannot|no|never|nothing|nobody|nowhere|none|neither|nor|without|non~|un(?!der|i|cle)~|in(?:ab|ac|ad|co[mnr]|def|eff|ex|fert|som|suff|tol|val|vis)~|im(?:poss|prop|pat)~|ir(?:reg|re)~|illegal~|dis(?:ag|com|lik|ab|cont)~|~less|~-free|free|avoid~|lack~|fail~|refus~|den(?:y|ie)~|forbid~|prevent~|prohibit~|stop~|mis[su]~|lost|hardly|barely|rarely|poor~|bad~|wrong|trouble|difficult~|out|off|only|instead|rather than|at (?:most|least)|under|less than",
    'не(?!(?:го|е|й|му?|бо|фть|жели)(?!\\p{L})|дел[яиьюе]|скольк|котор|обходим|рв|мног|вро|йтр|медлен|давн|мец)~|ни(?![жзтхм])~|бе[зс]~|избега~|запре[щт]~|противопоказ~|вместо|вне|отказ~|отсутств~|плох~|трудн~|только|максимум|минимум|хуже|младше|пропал~|(?:за)?кончил~',
  ],
  'g',
);

/** One negation can cover several coordinated phrases: "no fever or cough". */
const COORDINATORS = compileWords(['[дт][ае]|немесе', '[或、]', 'or', 'или|ни'], 'g');
/** "No, ..." answers a question and is often left out or added. */
const NEGATIVE_ANSWER = /^(?:жоқ|no|нет|不是?|没有?|不用了?|不行)[,，]/;
const KAZAKH_OR_NOT = / [мбп][ае],? (?:әлде )?жоқ па/;

function listNegatedClauses({ text, language }: Sentence): Sentence[] {
  const literalText = text
    .replace(NEGATIVE_ANSWER, '')
    .replace(CHINESE_IDIOMS, '')
    .replace(KAZAKH_OR_NOT, '');
  return splitClauses({ text: literalText, language }).filter((clause) =>
    matchesPattern(clause, DEFINITE_NEGATIONS),
  );
}

function countMatches(sentences: Sentence[], patterns: ByLanguage<RegExp>): number {
  return sentences.flatMap(({ text, language }) => text.match(patterns[language]) ?? []).length;
}

/** Counts the words that may express a negation without being a definite one. */
function countParaphrases(sentence: Sentence): number {
  const text = sentence.text.replace(CHINESE_NON_NEGATIONS, '');
  const possibleCount = countMatches([{ ...sentence, text }], POSSIBLE_NEGATIONS);
  return Math.max(
    0,
    possibleCount - countMatches(listNegatedClauses(sentence), DEFINITE_NEGATIONS),
  );
}

export function isNegated(sentence: Sentence): boolean {
  return listNegatedClauses(sentence).length > 0;
}

/** Whether `sentence` has more negated clauses than `other` can account for. */
export function hasMissingNegation(sentence: Sentence, other: Sentence): boolean {
  const otherClauses = listNegatedClauses(other);
  // A "without" or "only" in both sentences translates itself, not a negation.
  const extraParaphraseCount = Math.max(0, countParaphrases(other) - countParaphrases(sentence));
  const explicitCount =
    countMatches(otherClauses, DEFINITE_NEGATIONS) + countMatches(otherClauses, COORDINATORS);
  return listNegatedClauses(sentence).length > explicitCount + extraParaphraseCount;
}
