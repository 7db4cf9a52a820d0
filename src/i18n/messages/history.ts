import type { Catalogue } from '../catalogue';

export const history = {
  title: { en: 'History', zh: '历史记录', kk: 'Тарих' },
  empty: { en: 'No translations yet.', zh: '还没有翻译记录。', kk: 'Әзірге аударма жоқ.' },
  emptyHint: {
    en: 'What you translate is kept here, on this phone only.',
    zh: '翻译过的内容会保存在这里，只存在这部手机上。',
    kk: 'Аудармаларыңыз осында, тек осы телефонда сақталады.',
  },
  startTranslating: { en: 'Start translating', zh: '开始翻译', kk: 'Аударуды бастау' },
  noFavourites: {
    en: 'No favourites yet.',
    zh: '还没有收藏。',
    kk: 'Әзірге таңдаулы аударма жоқ.',
  },
  noFavouritesHint: {
    en: 'Tap the star on a translation to keep it here.',
    zh: '点一下译文上的星标，就能收藏到这里。',
    kk: 'Осында сақтау үшін аудармадағы жұлдызшаны басыңыз.',
  },
  deleted: { en: 'Translation deleted', zh: '已删除这条翻译', kk: 'Аударма өшірілді' },
  clearAll: { en: 'Clear all', zh: '全部清除', kk: 'Барлығын өшіру' },
  clearTitle: {
    en: 'Clear all history?',
    zh: '清除全部历史记录？',
    kk: 'Бүкіл тарих өшірілсін бе?',
  },
  clearWarning: {
    en: 'Every translation is deleted, favourites and photos included. This cannot be undone.',
    zh: '所有翻译都会被删除，包括收藏和照片，且无法恢复。',
    kk: 'Таңдаулылар мен суреттерді қоса, барлық аударма өшіріледі. Оны қайтару мүмкін емес.',
  },
  unreadable: {
    en: {
      one: '{{count}} damaged entry cannot be shown.',
      other: '{{count}} damaged entries cannot be shown.',
    },
    zh: '有 {{count}} 条记录已损坏，无法显示。',
    kk: 'Бүлінген {{count}} жазбаны көрсету мүмкін емес.',
  },
  entryMissing: {
    en: 'This translation was deleted.',
    zh: '这条翻译已被删除。',
    kk: 'Бұл аударма өшірілген.',
  },
  editInTranslate: {
    en: 'Edit and translate again',
    zh: '修改后重新翻译',
    kk: 'Түзетіп, қайта аудару',
  },
  'mode-text': { en: 'Typed', zh: '文字', kk: 'Мәтін' },
  'mode-voice': { en: 'Spoken', zh: '语音', kk: 'Дауыс' },
  'mode-conversation': { en: 'Conversation', zh: '对话', kk: 'Сөйлесу' },
  'mode-photo': { en: 'Photo', zh: '拍照', kk: 'Сурет' },
} satisfies Catalogue;
