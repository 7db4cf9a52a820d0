import type { CatalogueWithRussian } from '../catalogue';

export const phrasebook = {
  title: { en: 'Phrases', zh: '常用语', kk: 'Дайын сөйлемдер', ru: 'Разговорник' },
  registration: { en: 'Registration', zh: '挂号', kk: 'Тіркелу', ru: 'Регистратура' },
  symptoms: { en: 'Symptoms', zh: '症状', kk: 'Шағымдар', ru: 'Жалобы' },
  doctor: { en: 'The doctor says', zh: '医生问诊', kk: 'Дәрігер сөзі', ru: 'Слова врача' },
  tests: { en: 'Tests', zh: '检查', kk: 'Тексерілу', ru: 'Анализы' },
  pharmacy: { en: 'Pharmacy', zh: '用药', kk: 'Дәріхана', ru: 'Аптека' },
  payment: { en: 'Payment', zh: '缴费', kk: 'Төлем', ru: 'Оплата' },
  emergency: { en: 'Emergency', zh: '急救', kk: 'Шұғыл жағдай', ru: 'Срочно' },
  greetings: { en: 'Greetings', zh: '问候', kk: 'Амандасу', ru: 'Приветствия' },
  shopping: { en: 'Shopping', zh: '购物', kk: 'Сауда', ru: 'Покупки' },
  travel: { en: 'Travel', zh: '出行', kk: 'Сапар', ru: 'В дороге' },
} satisfies CatalogueWithRussian;
