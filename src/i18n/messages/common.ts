import type { CatalogueWithRussian } from '../catalogue';

export const common = {
  back: { en: 'Back', zh: '返回', kk: 'Артқа', ru: 'Назад' },
  close: { en: 'Close', zh: '关闭', kk: 'Жабу', ru: 'Закрыть' },
  cancel: { en: 'Cancel', zh: '取消', kk: 'Бас тарту', ru: 'Отмена' },
  retry: { en: 'Try again', zh: '重试', kk: 'Қайталау', ru: 'Повторить' },
  delete: { en: 'Delete', zh: '删除', kk: 'Өшіру', ru: 'Удалить' },
  undo: { en: 'Undo', zh: '撤销', kk: 'Қайтару', ru: 'Вернуть' },
  clear: { en: 'Clear', zh: '清除', kk: 'Тазалау', ru: 'Очистить' },
  search: { en: 'Search', zh: '搜索', kk: 'Іздеу', ru: 'Поиск' },
  copy: { en: 'Copy', zh: '复制', kk: 'Көшіру', ru: 'Копировать' },
  copied: { en: 'Copied', zh: '已复制', kk: 'Көшірілді', ru: 'Скопировано' },
  all: { en: 'All', zh: '全部', kk: 'Барлығы', ru: 'Все' },
  favourites: { en: 'Favourites', zh: '收藏', kk: 'Таңдаулылар', ru: 'Избранное' },
  addFavourite: {
    en: 'Add to favourites',
    zh: '加入收藏',
    kk: 'Таңдаулыларға қосу',
    ru: 'В избранное',
  },
  removeFavourite: {
    en: 'Remove from favourites',
    zh: '取消收藏',
    kk: 'Таңдаулылардан шығару',
    ru: 'Убрать из избранного',
  },
  loading: { en: 'Loading…', zh: '加载中…', kk: 'Жүктеліп жатыр…', ru: 'Загрузка…' },
  noMatches: {
    en: 'Nothing found',
    zh: '没有找到',
    kk: 'Ештеңе табылмады',
    ru: 'Ничего не найдено',
  },
  noMatchesHint: {
    en: 'Try a shorter word or another language.',
    zh: '试试更短的词，或换一种语言。',
    kk: 'Қысқарақ сөзбен немесе басқа тілде іздеп көріңіз.',
    ru: 'Попробуйте слово покороче или другой язык.',
  },
  openDeviceSettings: {
    en: 'Open settings',
    zh: '打开设置',
    kk: 'Баптауды ашу',
    ru: 'Открыть настройки',
  },
} satisfies CatalogueWithRussian;
