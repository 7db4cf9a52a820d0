/** Nouns that end like a verb with the negative suffix: өкпеңіз is "your lungs". */
// prettier-ignore
const NOUNS = [
  'өкпе', 'бөлме', 'екпе', 'бөртпе', 'түйме', 'көрпе', 'сорпа', 'кеме', 'жұма', 'шама', 'мекеме',
  'жиырма', 'демікпе', 'анықтама', 'жолдама', 'сынама', 'сараптама', 'қаптама', 'хабарлама',
  'бағдарлама', 'жарнама', 'сәлемдеме', 'сауалнама', 'аялдама', 'көшірме', 'үстеме',
  'таңба', 'қолтаңба', 'тұнба', 'астма', 'экзема', 'схема', 'норма', 'форма',
  'бастама', 'фирма', 'ферма', 'проблема', '~грамма', '~[иткнфл]ома', '~[аи]зма',
];
/** Verb forms after these stems are not negative either: тұмау is "flu" and қамады "locked up". */
const OTHER_LOOKALIKES = 'немесе|тұма[уй]|көмей|самай|сарымай|жақпамай|(?:қама|жама)(?![м])|демеу';
/** Many more nouns end in -лама or -теме. An imperative would end its clause. */
const DERIVED_NOUN = '~[лтдн][ае]м[ае]ң[ыі]з (?!де|және|ал |бірақ)';
const LOOKALIKE = `${OTHER_LOOKALIKES}|${DERIVED_NOUN}|(?:${NOUNS.join('|')})(?:ң[ыі]з|с[ыі]н|(?!\\p{L}))`;

/** The suffix assimilates to the last sound of the verb stem: барма, жазба, ішпе. */
const NEGATIVE_STEM = `(?!${LOOKALIKE})\\p{L}+?(?:[аәеиоөұүыіуюярлй]м|[зжмнң]б|[кқпстш]п)[ае]`;
const FINITE_ENDING =
  '(?:ң[ыі]з(?![дғгбн](?![ае]р))|ңд[ае]р|й[дтмс][ыі]|[ғг][ае]н|д[ыі]|у|с[ае]|п[тп][ыі])~';
const CLAUSE_END = '(?= ?(?:[,.!]|$| деп))';
const AUXILIARY_VERB = '(?:тұр(?!ып)|жат|жүр|отыр|қал|қой|кет|м[ае](?!\\p{L}))~';

/** Word patterns (see `compileWordPattern`) of forms that surely negate their clause. */
export const DEFINITE_KAZAKH_NEGATION = [
  '(?<![ғқ]ана |тікелей )емес(?! пе)~',
  'жоқ(?:пын|сыз|сың|пыз|ты~)?',
  `(?!әйтпесе|жетіспе|болмаса |болдырмау|қоспағанда)${NEGATIVE_STEM}(?:${FINITE_ENDING}|й ${AUXILIARY_VERB}|(?:с[ыі]н|ш[ыі])${CLAUSE_END})`,
  `(?:ішпе|жеме|берме|барма|келме|қолданба|істеме|тиіспе|қимылдама)${CLAUSE_END}`,
].join('|');

/** Also converbs ("without eating"), the privative -сыз and words of prohibition or restriction. */
export const POSSIBLE_KAZAKH_NEGATION = [
  'емес~|жо[қғ](?!ар)~',
  `${NEGATIVE_STEM}(?:${FINITE_ENDING}|[йс]~|ш[ыі]|${CLAUSE_END})`,
  // At the end of a question or after a tense suffix, -сыз is the polite second person.
  `(?!қауіпсіз|тәуелсіз)\\p{L}{2,}с[ыі]з(?! [мбп][ае](?!\\p{L})|\\?)(?<![аей]с[ыі]з${CLAUSE_END})~`,
  'бей[тмрх]~|тыйым~|аулақ|сақ|сақтан~|бас тарт~|тегін|тыс|орнына|қиын~|нашар~|жаман|қате|бұзыл~|ғана|қана|тек',
  'ең көбі|кемінде|(?:кем|көп) дегенде',
].join('|');
