import { compileWords } from '../wordPattern';
import { DEFINITE_KAZAKH_NEGATION, POSSIBLE_KAZAKH_NEGATION } from './kazakhNegation';
import { matchesPattern, type Sentence } from './sentence';

/** Words with 不, 没 or 别 that other languages usually render without a negation. */
const CHINESE_IDIOMS =
  /(.)[不没]\1|不过(?!敏|来|去)|不[错仅但同断久少管论然如止时停已禁幸安满适良足全齐孕育调振畅通稳利便明远当相治失堪懈锈朽]|[淹沉埋吞出]没|没收|不(?:寻常|舒服|好意思|客气|小心|得不|得了|一样|一会|耐[受烦]|规[则律]|可(?!以|能)|到 ?[\d一两二三四五六七八九十半])|[对了]不起|差不多|[忍禁]不住|说不定|怪不得|要不|动不动|没(?:关系|事|问题|准|想到|劲|力气)|没有?(?=[？?])|[特区分性个类级告识差鉴辨派离道]别|千差万别|别[的人处墅名]/g;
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
    '[不没别勿未无非否]|[禁忌免拒缺失难戒差错断避]|防止|才|只|最多|至少|以内',
    "not|~n't|cannot|no|never|nothing|nobody|nowhere|none|neither|nor|without|non~|un(?!der|i|cle)~|in(?:ab|ac|ad|co[mnr]|def|eff|ex|fert|som|suff|tol|val|vis)~|im(?:poss|prop|pat)~|ir(?:reg|re)~|illegal~|dis(?:ag|com|lik|ab|cont)~|~less|~-free|free|avoid~|lack~|fail~|refus~|den(?:y|ie)~|forbid~|prevent~|prohibit~|stop~|miss~|lost|hardly|barely|rarely|poor~|bad~|wrong|trouble|difficult~|out|off|away|only|yet|instead|rather than|at (?:most|least)|under|less than",
    'не(?!(?:го|е|й|му?|бо|фть|жели)(?!\\p{L})|дел[яиьюе]|скольк|котор|обходим|рв|мног|вро|йтр|медлен|давн|мец)~|ни(?![жзтхм])~|бе[зс]~|избега~|запре[щт]~|вместо|вне|отказ~|отсутств~|плох~|трудн~|только|максимум|минимум|хуже|младше|пропал~|(?:за)?кончил~',
  ],
  'g',
);

/** One negation can cover several coordinated phrases: "no fever or cough". */
const COORDINATORS = compileWords([
  '[дт][ае]|және|не|немесе|әрі|[мбп]ен',
  '[和或也都、]',
  'or|and|either',
  'и|или',
]);
const CLAUSE_BOUNDARY = /[,;:，；：]/;
/** "No, ..." answers a question and is often left out or added. */
const NEGATIVE_ANSWER = /^(?:жоқ|no|нет|不是?|没有?|不用了?|不行)[,，]/;
const KAZAKH_OR_NOT = / [мбп][ае],? (?:әлде )?жоқ па/;

function countNegatedClauses({ text, language }: Sentence): number {
  return text
    .replace(NEGATIVE_ANSWER, '')
    .replace(CHINESE_IDIOMS, '')
    .replace(KAZAKH_OR_NOT, '')
    .split(CLAUSE_BOUNDARY)
    .filter((clause) => matchesPattern({ text: clause, language }, DEFINITE_NEGATIONS)).length;
}

export function countPossibleNegations({ text, language }: Sentence): number {
  return text.replace(CHINESE_NON_NEGATIONS, '').match(POSSIBLE_NEGATIONS[language])?.length ?? 0;
}

/** Whether `sentence` has a negation that nothing in `other` can stand for. */
export function hasMissingNegation(sentence: Sentence, other: Sentence): boolean {
  const possibleCount = countPossibleNegations(other);
  if (possibleCount > 0 && matchesPattern(other, COORDINATORS)) return false;
  return countNegatedClauses(sentence) > possibleCount;
}
