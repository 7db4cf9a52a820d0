import { defineConcept, invertUnderNegation } from './concept';
import { KAZAKH_PROHIBITION } from './kazakhNegation';

const KAZAKH_SIDE =
  '(?:жа[қғ]|қол|ая[қғ]|көз|құла[қғ]|бүйір|бүйре[кг]|өкпе|иы[қғ]|тізе|жамбас|танау|шынта[қғ]|тобы[қғ])~';
const ENGLISH_SIDE =
  '(?:side|hand|arm|leg|foot|eye|ear|kidney|lung|shoulder|knee|hip|ankle|wrist|elbow|breast)';

// prettier-ignore
const LEFT = defineConcept(
  [`солға|сол ${KAZAKH_SIDE}`, '左(?!右|氧|旋|甲)', `(?:the|turn|your|my) left(?!-lug)|left[ -]${ENGLISH_SIDE}`, '[нсв]а?лев[оа]|лев(?:[ыо]й|ая|о[ем]|ую|ого|ому|ыми?)'],
  ['сол(?:дан|да|ынан|ақай~)?', '左', 'left', '~лев~'],
);
// prettier-ignore
const RIGHT = defineConcept(
  [`оңға|оң ${KAZAKH_SIDE}`, '(?<!左)右(?!美|旋)', `(?:(?:on|to) (?:the|your|my)|turn) right|right[ -]${ENGLISH_SIDE}`, '(?:на|в)право|справа|прав(?:[ыо]й|ая|ое|ую|ого|ому|ыми?)'],
  ['оң(?:нан|да|ынан)?', '右', 'right', 'прав(?:о|ом|ее)|правосторон~'],
);
// prettier-ignore
const AT_MOST = defineConcept(
  ['ең көбі|көп дегенде', '最多(?!的|[。，])|至多|顶多', 'at (?:the )?most(?! [a-z]+s(?![a-z]))|no more than', 'максимум|не более|самое большее'],
  ['ең (?:көп|жоғар|ұза|кеш)~|максим~|дейін~|ішінде|шек~|(?:әрі|ары) кетсе|көп болса', '最[多高大长晚迟]|以[内下]|之内|上限|只', 'max~|most|up to|within|limit~|latest', 'максим~|до|больше всего|в пределах|самое~'],
  ['арты[қғ]~|ас[ыпа]~|көп~|қымбат|ұзақ|жоғары', '超|多|[高大]于', 'more|exceed~|over|longer|above', 'больше|более|дольше|выше|чаще|свыше|превы[шс]~'],
);
// prettier-ignore
const AT_LEAST = defineConcept(
  ['кемінде|кем дегенде|ең азы|аз дегенде', '至少|最少(?!的)|起码', 'at least|no (?:less|fewer) than', 'минимум|(?<!тем )не менее'],
  ['ең (?:аз|төмен|кем|болма|құры)~|миним~|тым (?:болма|құры)~', '最[少低小短]|以上|[起满]', 'min(?:imum|imal)|least|or more', 'миним~|хотя бы|мере|от'],
  ['кем~|аз~|төмен~', '[少低小]于', 'less|fewer|under|below', 'меньше|менее|ниже|реже|раньше'],
);
// prettier-ignore
const BEFORE_MEAL = defineConcept(
  ['(?:тамақ|ас)(?:тан бұрын|(?:тың)? алдында|қа дейін)', '[饭餐]之?前', 'before (?:a |each |your )?(?:meals?|food|eating)', 'до еды|перед едой'],
  ['бұрын~|алдын~|дейін~|тұрып|аш~', '前|空腹', 'before|pre-?~|empty|fasting', 'до|перед|натощак'],
);
// prettier-ignore
const AFTER_MEAL = defineConcept(
  ['(?:тамақ|ас)тан (?:кейін|соң)~', '[饭餐][之以]?后', 'after (?:a |each |your )?(?:meals?|food|eating)', 'после еды'],
  ['кейін~|соң|ішіп|жеп', '[后完]', 'after~|post-?~', 'после|поев~'],
);
// prettier-ignore
const BEFORE = defineConcept(
  ['бұрын|алдында|дейін|~[мбп][ае]й тұрып', '[之以术睡]前|前(?=[，。要不请别])', 'before', 'перед|прежде чем|до того'],
  ['бұрын~|алд~|дейін~|тұрып|әуелі|ерте~|~[мбп][ае]й~', '[前先早到至]|以[下内]', 'before~|ago|by|until|prior|pre~|earl~|first|ahead|advance|front|used to|former~|to|under|till', 'до|назад|ран~|заранее|прежде|сначала|пред~|к|накануне'],
);
// prettier-ignore
const AFTER = defineConcept(
  ['кейін|кейінгі|соң|бері', '[之以术]后|(?<![最然])后(?=[，。要不请别])', 'after', 'после'],
  ['кейін~|соң~|арт~|бері|өт~|енді|келесі|~[ыі]п|~[ғгқк][ае]л[ыі]|~с[ае](?:м|ң[ыі]з)?', '[后完再过起]|以来|已|了[。，？]', 'after~|later|then|since|following|once|in|post~|next|past|behind|for', 'после~|через|потом|затем|спустя|позже|со?|уже'],
);
// prettier-ignore
const MORNING = defineConcept(
  ['таңертең~|таңғы|түске дейін', '早[上晨]|上午', 'mornings?', 'утр(?:о|ом|а|ам)'],
  ['таң~|ертең~|түс~', '[早晨]|上午', 'morning~|a\\.?m|breakfast', 'утр~|завтрак~|до обеда'],
);
// prettier-ignore
const EVENING = defineConcept(
  ['кешке|кешкі|кешкісін|түнде|түстен кейін', '晚上|傍晚|夜里|下午', 'evenings?|afternoons?|at night', 'вечер(?:ом|а|ам)?|ночью'],
  ['кеш~|түн~|түс~|күндіз~', '[晚夜]|下午|凌晨', '~night~|p\\.?m|dinner', 'вечер~|ноч~|дня|днем|обеда|ужин~'],
);
// prettier-ignore
const HIGH = defineConcept(
  ['жоғары(?:ла~)?|көтеріл~|көбейт~|арттыр~', '[偏升太很增较]高|高[了。，]|增加|上升|加量', 'high(?:er)?|increas~|raised', 'высок~|повы[шс]~|увелич~'],
  ['жоғар~|көтер~|кө[бп]~|арт~|өс~|ас~|биік~|қымбат~|гипер~|қос~|күш~|үлке~|ұлға~', '[高升增加涨多上超大贵]', 'high~|increas~|r[ao]is~|ros~|ris~|up~|more|above|over|elevat~|hyper~|gr[eo]w~|tall~|add~', 'выс~|выш~|~вы[шс]~|увелич~|подн~|~р[ао]ст~|вырос~|бол[ье]~|гипер~|мног~|верх~'],
);
// prettier-ignore
const LOW = defineConcept(
  ['төмен(?:де[^г]~)?|азай~', '[偏降太很较]低|低[了。，]|减少|下降|减量', 'low(?:er)?|decreas~|reduc~', 'низк~|пони[жз]~|сни[жз]~|уменьш~'],
  ['төмен~|аз~|түс~|кем~|арзан~|гипо~|қысқар~|бас~|жеңіл~', '[低降减少下小缺跌]|便宜|不足', 'low~|decreas~|reduc~|drop~|f[ae]ll~|down|less~|below|under|hypo~|cut~|declin~', '~ни[жз]~|~меньш~|~па[дл]~|мал~|гипо~|сокра~|сб[ие]~'],
);
// prettier-ignore
const MORE_THAN = defineConcept(
  ['~[дтн][ае]н (?:артық|жоғары(?! қарай)|көп|ас(?:с|қ|т|а|ы|п)~)', '超过|以上|[高大多]于', '(?:more|higher|longer) than|above|exceed~', 'выше|свыше|больше|(?<!не )более|старше|дольше'],
  ['арты[қғ]~|жоғар~|кө[бп]~|ас~|үлкен~|қымбат~|ұзақ~', '[超过上高大多余满贵久]', 'more|over|~er|up', 'боль~|от|дороже|превы~'],
);
// prettier-ignore
const LESS_THAN = defineConcept(
  ['~[дтн][ае]н (?:аз|кем|төмен|кіші)|\\d-[дтн][ае]н (?:түс|төменде)~', '(?<![可所])以下|[低小少]于', '(?:less|lower|fewer) than|below', 'ниже|меньше|(?<!не )менее|младше'],
  ['аз~|кем~|төмен~|кіші~|дейін~|толма~|жетпе~|арзан~', '[下低小少内]|不[到满足]|便宜', 'less|under|within|~er', '~мень~|до|дешевле'],
);
// prettier-ignore
const DAILY = defineConcept(
  ['күніне|күнде|күн сайын|тәулігіне', '[每一][天日]', 'daily|(?:every|per|a) day', 'ежедневн~|(?:каждый|в) день|в сутки'],
  ['күн~|тәулі~', '[天日晚]', '~days?', 'день|дн~|сут~'],
);
// prettier-ignore
const WEEKLY = defineConcept(
  ['аптасына|апта сайын', '[每一]个?(?:周|星期|礼拜)', 'weekly|(?:every|per|a) week', 'еженедельн~|(?:каждую|в) неделю'],
  ['апта~|жұма~|~сенбі~', '周|星期|礼拜', 'week~|~[^o]days?', '~недел~'],
);
// prettier-ignore
const EVERY_OTHER_DAY = defineConcept(
  ['күн ?ара', '隔[天日]', 'every other day|alternate days', '(?!)'],
  ['(?:екі|2) күн~|күн (?:арал|өткіз)~', '隔|[两2]天', '(?:two|2|second) days?', 'через день|(?:два|2) дня'],
);
// prettier-ignore
const TOMORROW = defineConcept(
  ['ертең(?:ге|нен)?', '明[天早晚]', 'tomorrow', 'завтра'],
  ['ертең~|келесі', '明|第二天', 'next', '~завтра~'],
);
// prettier-ignore
const TODAY_OR_YESTERDAY = defineConcept(
  ['бүгін|кеше', '[今昨][天早晚]', 'today|yesterday', 'сегодня|вчера'],
  ['бүгін~|кеше~|қазір~', '[今昨]|现在', 'tonight|this|last|now', 'сегодн~|вчера~|сейчас'],
);
// prettier-ignore
const POSITIVE_RESULT = defineConcept(
  ['оң (?:нәтиже|шық)~|нәтиже~ оң', '阳性', 'positive', 'положительн~'],
  ['оң|позитив~', '阳|积极', 'good', 'позитив~'],
);
// prettier-ignore
const NEGATIVE_RESULT = defineConcept(
  ['теріс (?:нәтиже|шық)~|нәтиже~ теріс', '阴性', 'negative', 'отрицательн~'],
  ['теріс|негатив~', '[阴负]', 'bad', 'негатив~'],
);
// prettier-ignore
const ALCOHOL = defineConcept(
  ['арақ~|арағ~|алкоголь~|спиртті', '[喝饮戒忌滴沾]酒', 'alcohol', 'алкогол~|спиртн~'],
  ['спирт~|ішімді~|шарап~|шараб~|сыра~|мас|маскүнем~|іш(?:кіш|іп ал)~', '[酒醉醇]|伏特加', 'alcohol~|dr[iu]nk~|drank|liquor|vodka|wine|beer|spirits?', 'спирт~|водк~|вин[оау]|пив~|пь~|пить|пей~|пил~|выпи~'],
);
// "Bad" or "hard" can paraphrase a plain negation, but not "do not".
// prettier-ignore
const PROHIBITION = defineConcept(
  [KAZAKH_PROHIBITION, '(?<!要)不要(?!紧)|禁止|严禁|勿|(?:^|[，请先万也就])别(?![的人处墅嘌])', "(?:^|please )(?:don't(?! you)|do not|never)|must not", 'нельзя|не ~[ий]те(?:сь)?(?![^.]*\\?)'],
  ['тыйым~|аулақ|сақ~|бас тарт~|жоқ|ең көбі|~[мбп][ае](?:й~|с[ыі]н|у~|(?=[,.!]))|~с[ыі]з', '[不别禁忌免戒防]|最多|放心', 'no|not|avoid~|without|forbid~|prohibit~|ban~|stop|out|away|at most', 'не|избега~|запре[щт]~|без|максимум'],
  ['~', '.', '~', '~'],
);

/** A translation must keep these. */
export const REQUIRED_CONCEPTS = [
  LEFT,
  RIGHT,
  AT_MOST,
  AT_LEAST,
  BEFORE_MEAL,
  AFTER_MEAL,
  EVERY_OTHER_DAY,
  PROHIBITION,
  ALCOHOL,
];

/** These have too many paraphrases to be required, but one must not turn into the other. */
export const OPPOSITE_PAIRS = [
  [BEFORE, AFTER],
  [MORNING, EVENING],
  [HIGH, LOW],
  [invertUnderNegation(MORE_THAN, LESS_THAN), invertUnderNegation(LESS_THAN, MORE_THAN)],
  [DAILY, WEEKLY],
  [TOMORROW, TODAY_OR_YESTERDAY],
  [POSITIVE_RESULT, NEGATIVE_RESULT],
];
