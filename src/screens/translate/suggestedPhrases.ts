import type { Phrase } from '@/content/phrasebook';

/** Offered on the empty screen. They stand here so that start-up does not load the phrasebook. */
export const SUGGESTED_PHRASES: Phrase[] = [
  {
    id: 'greeting',
    kkCyrl: 'Сәлеметсіз бе!',
    kkArab: 'سالەمەتسىز بە!',
    zh: '您好！',
    pinyin: 'nín hǎo',
    en: 'Hello!',
    ru: 'Здравствуйте!',
  },
  {
    id: 'thanks',
    kkCyrl: 'Рақмет!',
    kkArab: 'راقمەت!',
    zh: '谢谢！',
    pinyin: 'xiè xie',
    en: 'Thank you!',
    ru: 'Спасибо!',
  },
  {
    id: 'headache',
    kkCyrl: 'Басым ауырып тұр.',
    kkArab: 'باسىم اۋىرىپ تۇر.',
    zh: '我头疼。',
    pinyin: 'wǒ tóu téng',
    en: 'I have a headache.',
    ru: 'У меня болит голова.',
  },
  {
    id: 'pharmacy',
    kkCyrl: 'Дәріхана қайда?',
    kkArab: 'ءدارىحانا قايدا؟',
    zh: '药店在哪里？',
    pinyin: 'yào diàn zài nǎ lǐ',
    en: 'Where is the pharmacy?',
    ru: 'Где аптека?',
  },
];
