import type { Catalogue } from '../catalogue';

export const dates = {
  today: { en: 'Today', zh: '今天', kk: 'Бүгін' },
  yesterday: { en: 'Yesterday', zh: '昨天', kk: 'Кеше' },
  monthNames: {
    en: 'January|February|March|April|May|June|July|August|September|October|November|December',
    zh: '1月|2月|3月|4月|5月|6月|7月|8月|9月|10月|11月|12月',
    kk: 'қаңтар|ақпан|наурыз|сәуір|мамыр|маусым|шілде|тамыз|қыркүйек|қазан|қараша|желтоқсан',
  },
  dayMonth: { en: '{{day}} {{month}}', zh: '{{month}}{{day}}日', kk: '{{day}} {{month}}' },
  dayMonthYear: {
    en: '{{day}} {{month}} {{year}}',
    zh: '{{year}}年{{month}}{{day}}日',
    kk: '{{year}} жылғы {{day}} {{month}}',
  },
} satisfies Catalogue;
