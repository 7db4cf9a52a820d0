import type { Catalogue } from '../catalogue';

export const words = {
  title: { en: 'Word Bank', zh: '词库', kk: 'Сөздік' },
  word: { en: 'Word', zh: '词语', kk: 'Сөз' },
  searchPlaceholder: {
    en: 'Kazakh, Chinese or pinyin',
    zh: '哈萨克语、汉字或拼音',
    kk: 'Сөз немесе пиньинь',
  },
  wordCount: {
    en: { one: '{{total}} word', other: '{{total}} words' },
    zh: '{{total}} 个词',
    kk: '{{total}} сөз',
  },
  category: { en: 'Category', zh: '分类', kk: 'Тақырып' },
  noFavourites: {
    en: 'No favourite words yet',
    zh: '还没有收藏的词',
    kk: 'Әзірге таңдаулы сөз жоқ',
  },
  noFavouritesHint: {
    en: 'Open a word and tap the star to keep it here.',
    zh: '打开一个词，点星标即可收藏。',
    kk: 'Сөзді ашып, жұлдызшаны бассаңыз, осында сақталады.',
  },
  showAll: { en: 'Show all words', zh: '查看全部词语', kk: 'Барлық сөзді көрсету' },
  'status-new': { en: 'New', zh: '新词', kk: 'Жаңа сөз' },
  'status-learning': { en: 'Learning', zh: '学习中', kk: 'Жатталуда' },
  'status-known': { en: 'Mastered', zh: '已掌握', kk: 'Меңгерілді' },
  reveal: { en: 'Show meaning', zh: '显示释义', kk: 'Мағынасын көрсету' },
  again: { en: 'Again', zh: '再学一次', kk: 'Қайталау' },
  known: { en: 'Known', zh: '认识', kk: 'Білемін' },
  dueInDays: {
    en: { one: 'In {{count}} day', other: 'In {{count}} days' },
    zh: '{{count}} 天后',
    kk: '{{count}} күннен соң',
  },
  studiedToday: {
    en: { one: '{{count}} word studied today', other: '{{count}} words studied today' },
    zh: '今天学了 {{count}} 个词',
    kk: 'Бүгін {{count}} сөз оқыдыңыз',
  },
  nothingDue: {
    en: 'Nothing more is due today',
    zh: '今天没有要复习的词了',
    kk: 'Бүгін қайталайтын сөз қалмады',
  },
  studyMore: { en: 'Study more words', zh: '再学一组', kk: 'Тағы оқу' },
  done: { en: 'Done', zh: '完成', kk: 'Дайын' },
  memorise: { en: 'Memorise', zh: '背单词', kk: 'Жаттау' },
  memoriseFinished: {
    en: 'You went through them all',
    zh: '这一组背完了',
    kk: 'Бәрін қайталап шықтыңыз',
  },
  restart: { en: 'Start over', zh: '再背一遍', kk: 'Қайта бастау' },
  kazakhFirst: { en: 'Kazakh first', zh: '先看哈语', kk: 'Қазақша' },
  chineseFirst: { en: 'Chinese first', zh: '先看汉语', kk: 'Қытайша' },
  autoPlay: { en: 'Auto-play', zh: '自动播放', kk: 'Автоойнату', kkArab: 'اۆتو ويناتۋ' },
} satisfies Catalogue;
