/** Nouns that end like a verb with the negative suffix: өкпеңіз is "your lungs". */
// prettier-ignore
const NOUNS = [
  'өкпе', 'екпе', 'бөртпе', 'түйме', 'көрпе', 'сорпа', 'кеме', 'жұма', 'шама', 'мекеме',
  'жиырма', 'демікпе', 'анықтама', 'жолдама', 'сынама', 'сараптама',
  'бағдарлама', 'жарнама', 'сәлемдеме', 'сауалнама', 'аялдама', 'көшірме', 'үстеме',
  'қолтаңба', 'тұнба', 'астма', 'экзема', 'схема', 'норма', 'форма',
  'фирма', 'ферма', 'проблема', '~грамма', '~[иткнфл]ома', '~[аи]зма',
];
/** Verb forms after these stems are not negative either: тұмау is "flu" and қамады "locked up". */
const OTHER_HOMOGRAPHS = 'немесе|тұма[уй]|көмей|самай|сарымай|жақпамай|(?:қама|жама)(?![м])|демеу';
/** Бөлмеңіз is "your room" inside a clause and "do not split" at its end. */
const NOUN_INSIDE_CLAUSE = '(?:бөлме|таңба|~[лтдн][ае]м[ае])ң[ыі]з (?!де|және|ал |бірақ)';
const HOMOGRAPH = `${OTHER_HOMOGRAPHS}|${NOUN_INSIDE_CLAUSE}|бөлме(?:сін|(?!\\p{L}))|(?:${NOUNS.join('|')})(?:ң[ыі]з|с[ыі]н|(?!\\p{L}))`;

/** The suffix assimilates to the last sound of the verb stem: барма, жазба, ішпе. */
const NEGATIVE_STEM = `(?!${HOMOGRAPH})\\p{L}+?(?:[аәеиоөұүыіуюярлй]м|[зжмнң]б|[кқпстш]п)[ае]`;
const FINITE_ENDING =
  '(?:ң[ыі]з(?![дғгбн](?![ае]р))|ңд[ае]р|й[дтмс][ыі]|[ғг][ае]н|д[ыі]|у|с[ае]|п[тп][ыі])~';
const CLAUSE_END = '(?= ?(?:[,.!]|$| деп))';
const AUXILIARY_VERB = '(?:тұр(?!ып)|жат|жүр|отыр|қал|қой|кет|м[ае](?!\\p{L}))~';

/** Word patterns (see `compileWordPattern`) of forms that surely negate their clause. */
export const DEFINITE_KAZAKH_NEGATION = [
  '(?<![ғқ]ана |тікелей )емес(?! пе)~',
  'жоқ(?:пын|сыз|сың|пыз|ты~)?',
  `(?!әйтпесе|жетіспе|болмаса |болдырмау|қоспағанда)${NEGATIVE_STEM}(?:${FINITE_ENDING}|й(?:[- ]ақ)? ${AUXILIARY_VERB}|(?:с[ыі]н|ш[ыі])${CLAUSE_END})`,
  `(?:ішпе|жеме|берме|барма|келме|қолданба|істеме|тиіспе|қимылдама)${CLAUSE_END}`,
].join('|');

export const KAZAKH_PROHIBITION = `${NEGATIVE_STEM}ң[ыі]з(?:д[ае]р)?(?:ш[ыі])?${CLAUSE_END}`;

/** Also converbs ("without eating"), the privative -сыз and words of prohibition or restriction. */
export const POSSIBLE_KAZAKH_NEGATION = [
  'емес~|жо[қғ](?!ар)~',
  `${NEGATIVE_STEM}(?:${FINITE_ENDING}|[йс]~|ш[ыі]|${CLAUSE_END})`,
  // At the end of a question or after a tense suffix, -сыз is the polite second person.
  `(?!қауіпсіз|тәуелсіз)\\p{L}{2,}с[ыі]з(?! [мбп][ае](?!\\p{L})|\\?)(?<![аей]с[ыі]з${CLAUSE_END})~`,
  'бей[тмрх]~|тыйым~|аулақ|сақ|сақтан~|бас тарт~|тегін|тыс|орнына|қиын~|нашар~|жаман|қате|бұзыл~|ғана|қана|тек',
  'ең көбі|кемінде|(?:кем|көп) дегенде',
].join('|');
