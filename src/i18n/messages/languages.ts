import type { CatalogueWithRussian } from '../catalogue';

export const languages = {
  'kk-Arab': {
    en: 'Kazakh, Arabic script',
    zh: '哈萨克语（阿拉伯字母）',
    kk: 'Қазақ тілі, төте жазу',
    ru: 'Казахский, арабское письмо',
  },
  'kk-Cyrl': {
    en: 'Kazakh, Cyrillic script',
    zh: '哈萨克语（西里尔字母）',
    kk: 'Қазақ тілі, кирилл жазуы',
    ru: 'Казахский, кириллица',
  },
  kk: { en: 'Kazakh', zh: '哈萨克语', kk: 'Қазақ тілі', ru: 'Казахский' },
  zh: { en: 'Chinese', zh: '汉语', kk: 'Қытай тілі', ru: 'Китайский' },
  en: { en: 'English', zh: '英语', kk: 'Ағылшын тілі', ru: 'Английский' },
  ru: { en: 'Russian', zh: '俄语', kk: 'Орыс тілі', ru: 'Русский' },
  swap: {
    en: 'Swap languages',
    zh: '互换语言',
    kk: 'Тілдерді алмастыру',
    ru: 'Поменять языки местами',
  },
} satisfies CatalogueWithRussian;
