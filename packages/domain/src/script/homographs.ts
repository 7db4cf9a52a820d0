import { convertCyrillicToSkeleton } from './skeleton';

/**
 * Selects the spelling of `words` when the previous word is one of `previous` or the next word is
 * one of `next`. Each list is separated by spaces, and * matches any letters.
 */
interface HomographRule {
  words: string;
  previous?: string;
  next?: string;
}

const UNITS = `
  күн* апта* ай айда* айға айлық жыл* сағат* минут* секунд* тәулік* рет* мезгіл* жас* жарым бес
  жүз* мың* таблетка* дана* қасық* тамшы* кило* грамм* литр* метр* юань* адам* бала*`;

/** Readings that frequency alone would miss. The first rule that matches applies. */
const RULES: HomographRule[] = [
  { words: 'төрт', next: UNITS },
  {
    words: 'торт',
    previous: 'арналған шоколадты кремді тәтті дәмді үлкен кішкентай бір кесек тілім',
    next: 'же жеп жеді* жеу* жесе* жейм* жейд* жеме* жеген* кес кесі* кест* пісір* сатып әкел* алды* алып алайы* тапсырыс жаса*',
  },
  {
    words: 'ұшы ұшын ұшының',
    previous:
      'тіл тілдің тілім* тіліңіз* саусақ* саусағ* мұрын* мұрн* ине иненің құтының қарындаштың жіптің түтіктің аяқ аяқтың',
  },
  { words: 'үшін', previous: 'оның соның мұның менің сенің сіздің біздің' },
  { words: 'ұшын', previous: '*ның *дың *тың' },
  { words: 'ұшы', next: 'ұйы* қиыр*' },
  { words: 'сал', previous: 'церебралдық', next: 'ауру* болып болды болған* болу*' },
  { words: 'тіс', next: 'дәрігер* жұл* паста* щетка* емхана* ауру* қызыл*' },
  // A face or a limb can also be hot (ысып), so those do not select "swollen".
  { words: 'ісіп', previous: 'қабағ* тамағ* ерн* тіл* без* қызар*' },
  { words: 'тін', next: 'ал* үлгі*' },
  { words: 'тыс', previous: '*дан *ден *тан *тен *нан *нен' },
  {
    words: 'тұс тұсы тұсым тұсын тұсыңыз',
    previous:
      'қай осы сол оң төменгі жоғарғы ортаңғы жүрек жүрег* бауыр* бүйре* кіндіг* қуығ* асқазан*',
  },
  { words: 'тұсы', next: 'ауыр* сызда* шанш* бүр*' },
  {
    words: 'ысып',
    previous: 'дене* маңдай* күн су бір кенет бірде құлағ* қызу*',
    next: 'суы* қыз* терле* тоң* қалтыра* күй* жан*',
  },
  {
    words: 'от отты',
    next: 'жақ* жағ* жан* жарқыл* сөн* өшір* бас азайт* алды алмай* шашу* боп болып',
  },
  { words: 'өт', next: 'қаб* қап* өзег* өзек* жол* тас* қышқыл* құс*' },
  {
    words: 'бөліп',
    previous: 'екіге үшке төртке беске теңдей уақыт көңіл',
    next: 'төле* ішіңіз ішесіз',
  },
  { words: 'бөлу бөліңіз', previous: 'екіге үшке төртке беске теңдей уақыт көңіл' },
  { words: 'түріңіз түріп', previous: 'жең* балағ* балақ*' },
  { words: 'бүріп бүрді', previous: 'іш*', next: 'ауыр*' },
  { words: 'бұрып', previous: 'бас* мойн* оңға солға' },
  { words: 'барын', previous: 'аллергия* ауру* қайда', next: 'анықта*' },
  { words: 'сатты', previous: 'юаньға теңгеге арзан* қымбат*' },
  { words: 'сызды', next: 'күн* ауа* жер*' },
  { words: 'өтім', next: 'ауыр* ұста* құс*' },
  { words: 'өңі өңім өңің өңіңіз', next: 'қуар* бозар* сарғай* қаш*' },
  { words: 'өн', next: 'бой*' },
  { words: 'сүрді сүру сүріп', previous: 'өмір' },
  { words: 'ар', next: 'жағ* жақ* ұят* намыс*' },
  { words: 'алым', previous: 'төленген мемлекеттік консулдық' },
  { words: 'ары', next: 'қарай бері' },
  { words: 'созым', previous: 'қол' },
  { words: 'әріп', previous: 'бір бас үлкен кіші' },
  { words: 'сүр', next: 'ет етт*' },
  { words: 'әл', next: 'ауқат* дәрмен*' },
  { words: 'тиіп', next: 'кет*' },
  { words: 'бүйірім', previous: 'оң сол жақ екі', next: 'ауыр* шанш*' },
  { words: 'төс', next: 'сүйе* қалта*' },
  { words: 'типті', next: 'қант диабет*' },
  { words: 'жөн', previous: '*ған *ген *қан *кен *ныңыз *ніңіз' },
  { words: 'өтіңіз', previous: '*ға *ге *қа *ке *на *не *дан *ден *тан *тен *мен *бен *пен' },
  // The back-vowel reading is an imperative, which ends its clause, or is not in use.
  { words: 'үш сәл дәмі дәмін ән із бәріміз бәріміздің', next: '*' },
];

function createWordPattern(words = ''): RegExp {
  const alternatives = convertCyrillicToSkeleton(words).trim().split(/\s+/);
  return new RegExp(`^(?=.)(?:${alternatives.join('|').replaceAll('*', '.*')})$`);
}

const COMPILED_RULES = RULES.map(({ words, previous, next }) => ({
  spellings: new Map(words.split(' ').map((word) => [convertCyrillicToSkeleton(word), word])),
  previous: createWordPattern(previous),
  next: createWordPattern(next),
}));

/** The skeletons of the adjacent words. Each is empty where punctuation or the text's edge is. */
export interface AdjacentWords {
  previous: string;
  next: string;
}

/** The Cyrillic spelling that the adjacent words select for `skeleton`, if a rule matches. */
export function resolveHomograph(
  skeleton: string,
  { previous, next }: AdjacentWords,
): string | undefined {
  return COMPILED_RULES.find(
    (rule) =>
      rule.spellings.has(skeleton) && (rule.previous.test(previous) || rule.next.test(next)),
  )?.spellings.get(skeleton);
}
