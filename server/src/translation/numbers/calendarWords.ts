import type { SpokenLanguage } from '@tildes/domain/languages';
import { compileWordPattern, mapLanguages, type ByLanguage } from '../wordPattern';
import { findSpans, type NumberSpan } from './numberSpan';
import type { Unit } from './unit';

interface CalendarField {
  unit: Unit;
  /** Capture group N matches the word whose value is N. */
  patterns: ByLanguage<RegExp>;
}

/** Each template has `#` where one of the space-separated names goes. */
function defineField(
  dimension: string,
  rows: ByLanguage<[template: string, names: string]>,
): CalendarField {
  const patterns = mapLanguages((language) => {
    const [template, names] = rows[language];
    return compileWordPattern(template.replace('#', `(?:(${names.replaceAll(' ', ')|(')}))`), 'g');
  });
  return { unit: { dimension, factor: 1 }, patterns };
}

const FIELDS = [
  defineField('weekday', {
    kk: ['#~', 'дүйсенбі сейсенбі сәрсенбі бейсенбі жұма(?!қ|ғы) сенбі жексенбі'],
    zh: [
      '(?:星期|礼拜|(?<![一两三四])周)#(?![次片粒针个天]|十[^点一二])',
      '一 二 三 四 五 六 [日天]',
    ],
    en: ['#days?', 'mon tues wednes thurs fri satur sun'],
    ru: ['#', 'понедельник~ вторник~ сред(?:[аеуы]|ам) четверг~ пятниц~ суббот~ воскресен~'],
  }),
  defineField('month', {
    kk: [
      '#(?:[дтнғгқк][аеыі]~|[ыі](?:н~)?)?',
      'қаңтар ақпан наурыз сәуір мамыр маусым шілде тамыз қыркүйе[кг] қазан қараша желтоқсан',
    ],
    zh: [
      '(?<![\\d十])# ?月(?!大)',
      '1|一 2|二 3|三 4|四 5|五 6|六 7|七 8|八 9|九 10|十 11|十一 12|十二',
    ],
    en: [
      '#',
      'january february march april may june july august september october november december',
    ],
    ru: [
      '#[ьйяюеау]?',
      'январ феврал март апрел ма(?=[йяюе]) июн июл август сентябр октябр ноябр декабр',
    ],
  }),
];

/** These also mean "season", "cauldron", "to drip", "environment" and so on. */
const AMBIGUOUS_NAME = /^(?:наурыз|маусым|тамыз|қазан|may|march|сред)/;

/** Chinese numbers its months and weekdays, so their names count as numbers in every language. */
export function findCalendarWords(
  text: string,
  language: SpokenLanguage,
): (NumberSpan & { unit: Unit })[] {
  return FIELDS.flatMap(({ unit, patterns }) =>
    findSpans(text, patterns[language], ([word, ...groups]) => ({
      value: groups.findIndex(Boolean) + 1,
      isDefinite: !AMBIGUOUS_NAME.test(word),
    })).map((span) => ({ ...span, unit })),
  );
}
