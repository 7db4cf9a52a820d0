import type { Catalogue } from '../catalogue';

export const alphabet = {
  'title-kk-Arab': { en: 'Arabic alphabet', zh: '阿拉伯字母', kk: 'Төте жазу әліпбиі' },
  'title-kk-Cyrl': { en: 'Cyrillic alphabet', zh: '西里尔字母', kk: 'Кирилл әліпбиі' },
  kidsTitle: { en: 'Kids alphabet', zh: '儿童字母', kk: 'Балалар әліппесі' },
  vowels: { en: 'Vowels', zh: '元音', kk: 'Дауыстылар' },
  previous: { en: 'Previous letter', zh: '上一个字母', kk: 'Алдыңғы әріп' },
  next: { en: 'Next letter', zh: '下一个字母', kk: 'Келесі әріп' },
  sound: { en: 'Sound', zh: '发音', kk: 'Дыбысы' },
  pinyinHint: { en: 'Closest pinyin', zh: '近似拼音', kk: 'Ұқсас пиньинь' },
  silentLetter: {
    en: 'This sign has no sound of its own. It appears in borrowed words.',
    zh: '这个符号本身不发音，只出现在借词中。',
    kk: 'Бұл таңбаның өз дыбысы жоқ. Ол кірме сөздерде кездеседі.',
  },
  hamzaRule: {
    en: 'The small sign marks a front vowel. It is written once, at the start of the word, and left out when the word has a k, g or e sound.',
    zh: '字母前的小符号是软音符号，只在词首写一次；词中有 k、g、e 音时不写。',
    kk: 'Дәйекше сөздің басына бір рет қана қойылады. Сөзде к, г, е әріптерінің бірі болса, қойылмайды.',
  },
  examples: { en: 'Example words', zh: '例词', kk: 'Мысал сөздер' },
  practiceTitle: { en: 'Your turn', zh: '跟读练习', kk: 'Өзіңіз айтыңыз' },
  practiceHint: {
    en: 'Record yourself, then compare.',
    zh: '录下自己的发音，再对比听。',
    kk: 'Дауысыңызды жазып, салыстырыңыз.',
  },
  playReference: { en: 'Reference', zh: '示范', kk: 'Үлгі' },
  playRecording: { en: 'My voice', zh: '我的录音', kk: 'Менің дауысым' },
  microphoneDenied: {
    en: 'Allow the microphone in settings to record yourself.',
    zh: '请在设置中允许使用麦克风，才能录音。',
    kk: 'Дауысыңызды жазу үшін баптаудан микрофонға рұқсат беріңіз.',
  },
  isolated: { en: 'Isolated', zh: '独立', kk: 'Жеке' },
  initial: { en: 'Initial', zh: '词首', kk: 'Басында' },
  medial: { en: 'Medial', zh: '词中', kk: 'Ортасында' },
  final: { en: 'Final', zh: '词尾', kk: 'Соңында' },
  noExample: {
    en: 'Kazakh words hardly ever use this shape.',
    zh: '哈萨克语的词几乎不用这种写法。',
    kk: 'Бұл пішін қазақ сөздерінде өте сирек кездеседі.',
  },
  nonJoining: {
    en: 'Never joins the next letter',
    zh: '不与后面的字母相连',
    kk: 'Келесі әріпке жалғанбайды',
  },
} satisfies Catalogue;
