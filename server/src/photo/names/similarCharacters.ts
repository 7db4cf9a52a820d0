/** Each string is a printed character, followed by what the recognizer mistakes it for. */
const MISREADINGS = [
  '白自百曰臼',
  '血皿曲业面盘',
  '胞胆跑脆脑',
  '胆胞担',
  '酶梅海晦酷醇',
  '酐肝酥醉酊研',
  '嗜啫曦暗嘴',
  '粒拉',
  '淋林',
  '巴已巳',
  '酯醋酷酪',
  '酰酥酸跣',
  '胱光晓',
  '肽肤',
  '羟轻经',
  '氨氮',
  '脱胶',
  '酮铜',
  '酸骏',
  '糖糠塘',
  '蛋歪',
  '宽完',
  '费货贵责',
  '诊珍',
  '查香杳',
  '疗疔',
  '材村',
  '料科',
  '素索案',
  '板版极',
  '清请',
  '尿屎',
  '钠纳',
  '钾钟',
  '镁美',
  '囊襄',
  '甘廿',
  '酚粉',
];

/** Spellings that hospitals print interchangeably. The first character stands for the others. */
const SPELLING_VARIANTS = ['苷甘甙', '酯脂', '黏粘', '账帐', '工功', '他它', 'γy', 'αa', 'βb'];

/** Characters that alone separate one test or drug from another. */
const DISTINGUISHING_CHARACTER =
  /[^\p{sc=Han}]|[钾钠氯钙镁磷铁锌铜铅锂碘硒直间高低极大中小酸碱甲乙丙丁戊庚草血尿便痰原体红白球总前后非不未单多左右上下内外动静一二三四五]/u;

export function foldSpelling(character: string): string {
  const lowerCase = character.toLowerCase();
  return SPELLING_VARIANTS.find((variants) => variants.includes(lowerCase))?.[0] ?? lowerCase;
}

export function isKnownMisreading(printed: string, recognized: string): boolean {
  return MISREADINGS.some(
    (group) => foldSpelling(group[0]) === printed && group.includes(recognized),
  );
}

export function isDistinguishing(character: string): boolean {
  return DISTINGUISHING_CHARACTER.test(character);
}

/** True for the dense characters that the recognizer omits at low resolution. */
export function isOftenOmitted(character: string): boolean {
  return '嗜酶酰酯酐胱羟肽醇胞凝葡'.includes(character);
}
