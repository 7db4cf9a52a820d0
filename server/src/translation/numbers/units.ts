import { CURRENCIES } from './currencies';
import { addSymbol, defineUnit, type SuffixUnit } from './unit';

const MINUTES_PER_DAY = 24 * 60;

/** The first unit that matches wins, so a word precedes any word that it starts with. */
// prettier-ignore
export const UNITS: SuffixUnit[] = [
  ...CURRENCIES.map(({ unit }) => unit),
  defineUnit('cny', 0.1, ['мао|цзяо|мо', '[毛角]', 'mao|jiao', 'мао|цзяо'], null),
  defineUnit('mass', 1e-6, addSymbol('[μµu]g|mcg', ['микрограм~|мкг', '微克', 'microgram~', 'микрограмм~|мкг'])),
  defineUnit('mass', 1e-3, addSymbol('mg', ['милл?играм~|мг', '毫克', 'milligram~', 'миллиграмм~|мг'])),
  defineUnit('mass', 1, addSymbol('g', ['грам~|гр?', '(?<![毫微千])克', 'gram(?:me)?s?', 'грамм~|(?<!\\d{4} ?)гр?'])),
  defineUnit('mass', 500, ['жин~|цзин~|жың~', '(?<!公)斤', 'jin|catt(?:y|ies)', 'цзин~']),
  defineUnit('mass', 1e3, addSymbol('kg', ['килограм~|кило(?!м)~|келі(?:ден|ге|сі~|ні~|лік|дей)?|кг', '公斤|千克', 'kilos?|kilogram~', '(?:пол)?кило(?:грамм~)?|кг'])),
  defineUnit('mass', 1e6, ['тонна~', '吨', 'ton(?:ne)?s?', 'тонн~']),
  defineUnit('volume', 1e-3, addSymbol('ml', ['милл?илитр~|мл', '毫升', 'millilit~', 'миллилитр~|мл'])),
  defineUnit('volume', 1, addSymbol('l', ['литр~|л', '公?(?<!毫)升(?![到高至])', 'lit(?:re|er)s?', '(?:пол)?литр~|л'])),
  defineUnit('substance', 1e-3, addSymbol('mmol', ['м(?:илли)?мол~', '毫摩', 'millimol~', 'м(?:илли)?мол~'])),
  defineUnit('substance', 1e-6, addSymbol('[μµu]mol', ['м(?:к|икро)мол~', '微摩', 'micromol~', 'м(?:к|икро)мол~'])),
  defineUnit('length', 1e-3, addSymbol('mm(?:hg)?', ['миллиметр~|мм', '毫米', 'millimet~', 'миллиметр~|мм'])),
  defineUnit('length', 1e-2, addSymbol('cm', ['сантиметр~|см', '厘米|公分', 'centimet~', 'сантиметр~|см'])),
  defineUnit('length', 1, addSymbol('m', ['метр~|м', '(?<![毫厘千])米', 'met(?:re|er)s?', 'метр~|(?<!-)м'])),
  defineUnit('length', 1e3, addSymbol('km', ['километр~|шақырым~|км', '公里|千米', 'kilomet~|kph', 'километр~|км'])),
  defineUnit('percent', 1, addSymbol('[%％]', ['пайыз~|процент~', '百分[点之]', 'per ?cent~', '~процент~']), ['жеңілдік', '[折成]', 'off', 'скидк~']),
  defineUnit('time', 1 / 60, ['секун~', '秒', 'seconds?', 'секунд~']),
  defineUnit('time', 1, ['минут~|мин', '分钟', 'minutes?|min', '~минут~|мин'], ['сағат|\\d:\\d', '[分刻点]|\\d:\\d', 'past|to|at', 'без|в']),
  defineUnit('time', 60, ['сағат~', '小时|钟头', 'hours?', '(?:полу?)?час(?:а|ов|у|ам|ов~)?|ч'], ['таңғы|кешкі|түнгі|\\d:\\d', '[点时]|\\d:\\d', "hourly|at|by|until|from|after|before|o'clock|[ap]\\.?m", '~часов~|~суточн~']),
  defineUnit('time', MINUTES_PER_DAY, ['күн(?!і(?:не)?(?!\\p{L}))~|тәулі~', '天', 'days?', 'день|дн(?:я|ей|ям|ях)|дневн~|сут(?:ки|ок)'], ['күн~|түн~', '[日晚夜]', '~day|daily|nights?', '~дн(?:я|евн~)|суточн~|ноч~|однажды']),
  defineUnit('time', 7 * MINUTES_PER_DAY, ['апта(?!сына)~', '周(?![岁年])|星期|礼拜', 'weeks?', 'недел~'], ['апта~|жұма~|жеті~', '周', 'week~', '~недел~']),
  defineUnit('time', 30 * MINUTES_PER_DAY, ['ай(?:ға|да~|ды~|лық~|лығ~)?', '(?<=[个半多])月', 'months?', 'меся[цч]~'], ['айы~', '月', 'monthly', '~меся[цч]~']),
  defineUnit('time', 360 * MINUTES_PER_DAY, ['жыл(?!ына)~|жас(?:қа|та~|ты~|ын~|ар)?', '周?[年岁]', 'years?', 'год~|лет|летн~'], null),
  defineUnit('temperature', 1, addSymbol('[°℃]', ['градус~', '摄氏度|度', 'degrees?', 'градус~']), null),
  defineUnit('repetition', 1, ['рет(?:тен|ке|і)?|мәрте~', '[次遍]', 'times', 'раза?'], null),
  defineUnit('tablet', 1, ['таблетк~|капсул~|түйір~', '[片粒丸]', 'tablets?|pills?|capsules?', 'таблет~|капсул~|пилюл~'], null),
  defineUnit('insulin unit', 1, addSymbol('i?u', ['(?:халықаралық )?бірлі~|хб', '(?:国际)?单位', '(?:international )?units?', 'единиц~|ед|ме']), null),
  defineUnit('package', 1, ['қора[пб]~|бөтелке~|шөлме~|құты~|пакет~', '[盒瓶袋包箱]', 'box(?:es)?|bottles?|pack(?:et)?s?|sachets?', 'короб~|упаков~|пач~|бутыл~|флакон~|пакет~'], null),
  defineUnit('drop', 1, ['тамшы~', '滴', 'drops?', 'кап(?:л~|ель)']),
  defineUnit('spoon', 1, ['(?:[шс]ай |ас )?қасы~', '[小大汤茶]?[勺匙]', '~spoon~', '(?:чайн~ |столов~ )?лож(?:к~|ек)']),
];
