import type { Catalogue } from '../catalogue';

export const translate = {
  sourceLanguage: { en: 'Translate from', zh: '原文语言', kk: 'Қай тілден' },
  targetLanguage: { en: 'Translate to', zh: '译文语言', kk: 'Қай тілге' },
  inputLabel: { en: 'Text to translate', zh: '要翻译的文字', kk: 'Аударылатын мәтін' },
  'placeholder-kk': {
    en: 'Type or speak Kazakh',
    zh: '输入或说哈萨克语',
    kk: 'Қазақша жазыңыз не айтыңыз',
  },
  'placeholder-zh': {
    en: 'Type or speak Chinese',
    zh: '输入或说汉语',
    kk: 'Қытайша жазыңыз не айтыңыз',
  },
  'placeholder-en': {
    en: 'Type or speak English',
    zh: '输入或说英语',
    kk: 'Ағылшынша жазыңыз не айтыңыз',
  },
  'placeholder-ru': {
    en: 'Type or speak Russian',
    zh: '输入或说俄语',
    kk: 'Орысша жазыңыз не айтыңыз',
  },
  emptyTitle: { en: 'Speak or type', zh: '说话或输入文字', kk: 'Сөйлеңіз немесе жазыңыз' },
  paste: { en: 'Paste', zh: '粘贴', kk: 'Қою' },
  clipboardEmpty: {
    en: 'There is no text to paste.',
    zh: '没有可粘贴的文字。',
    kk: 'Қоятын мәтін жоқ.',
  },
  textReplaced: {
    en: 'Your earlier text was replaced.',
    zh: '原来的文字已被替换。',
    kk: 'Бұрынғы мәтін ауыстырылды.',
  },
  pinyin: { en: 'Pinyin', zh: '拼音', kk: 'Пиньинь' },
  showFullScreen: { en: 'Show full screen', zh: '全屏显示', kk: 'Толық экранда көрсету' },
  flipText: { en: 'Turn the text around', zh: '倒转文字', kk: 'Мәтінді төңкеру' },
} satisfies Catalogue;
