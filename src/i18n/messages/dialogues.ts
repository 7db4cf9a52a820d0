import type { Catalogue } from '../catalogue';

export const dialogues = {
  title: { en: 'Dialogues', zh: '情景对话', kk: 'Сұхбаттар' },
  lineCount: { en: '{{count}} lines', zh: '{{count}} 句', kk: '{{count}} сөйлем' },
  playAll: { en: 'Play all', zh: '全部播放', kk: 'Бәрін тыңдау' },
  audioLanguage: { en: 'Audio language', zh: '播放语言', kk: 'Дыбыс тілі' },
  tapHint: {
    en: 'Tap a line to hear it.',
    zh: '点一句，听一句。',
    kk: 'Тыңдау үшін сөйлемді басыңыз.',
  },
  greeting: { en: 'Greeting', zh: '问候', kk: 'Амандасу' },
  family: { en: 'Family', zh: '家庭', kk: 'Отбасы' },
  shopping: { en: 'Shopping', zh: '购物', kk: 'Сауда' },
  restaurant: { en: 'Restaurant', zh: '餐厅', kk: 'Мейрамхана' },
  hospital: { en: 'Hospital', zh: '看病', kk: 'Аурухана' },
  pharmacy: { en: 'Pharmacy', zh: '买药', kk: 'Дәріхана' },
  transport: { en: 'Transport', zh: '乘车', kk: 'Көлік' },
  directions: { en: 'Directions', zh: '问路', kk: 'Жол сұрау' },
  hotel: { en: 'Hotel', zh: '住宿', kk: 'Қонақүй' },
  bank: { en: 'Bank', zh: '银行', kk: 'Банк' },
  business: { en: 'Business', zh: '谈生意', kk: 'Келіссөз' },
  school: { en: 'School', zh: '学校', kk: 'Мектеп' },
  phone: { en: 'Phone call', zh: '打电话', kk: 'Телефон' },
  visiting: { en: 'Visiting', zh: '做客', kk: 'Қонақта' },
} satisfies Catalogue;
