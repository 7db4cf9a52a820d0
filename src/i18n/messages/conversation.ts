import type { CatalogueWithRussian } from '../catalogue';

export const conversation = {
  myLanguage: { en: 'My language', zh: '我的语言', kk: 'Менің тілім', ru: 'Мой язык' },
  emptyTitle: {
    en: 'Tap the microphone and speak',
    zh: '点一下麦克风，开始说话',
    kk: 'Микрофонды басып, сөйлеңіз',
    ru: 'Нажмите на микрофон и говорите',
  },
  emptyHint: {
    en: 'Use short sentences. Always confirm doses and amounts.',
    zh: '请说短句。剂量和金额务必再确认。',
    kk: 'Қысқа сөйлеңіз. Дәрі мөлшері мен соманы қайта нақтылаңыз.',
    ru: 'Говорите коротко. Всегда уточняйте дозы и суммы.',
  },
  otherSpeaking: {
    en: 'The other person is speaking…',
    zh: '对方正在说话…',
    kk: 'Сұхбаттасыңыз сөйлеп жатыр…',
    ru: 'Собеседник говорит…',
  },
  otherFailed: {
    en: 'That did not come through. Please wait.',
    zh: '这句话没能翻译，请稍等。',
    kk: 'Бұл сөйлем аударылмады. Күте тұрыңыз.',
    ru: 'Перевести не удалось. Подождите.',
  },
  typeInstead: { en: 'Type instead', zh: '改用打字', kk: 'Теріп жазу', ru: 'Ввести текст' },
  correct: { en: 'Correct the text', zh: '修改文字', kk: 'Мәтінді түзету', ru: 'Исправить текст' },
  yourWords: { en: 'Your words', zh: '您要说的话', kk: 'Сіздің сөзіңіз', ru: 'Ваши слова' },
  options: {
    en: 'Conversation options',
    zh: '对话选项',
    kk: 'Сөйлесу баптауы',
    ru: 'Настройки разговора',
  },
  newConversation: {
    en: 'New conversation',
    zh: '新对话',
    kk: 'Жаңа әңгіме',
    ru: 'Новый разговор',
  },
} satisfies CatalogueWithRussian;
