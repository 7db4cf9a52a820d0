import type { Catalogue } from '../catalogue';

export const settings = {
  translation: { en: 'Translation', zh: '翻译', kk: 'Аударма' },
  speech: { en: 'Speech', zh: '语音', kk: 'Дауыс' },
  appearance: { en: 'Appearance', zh: '外观', kk: 'Көрініс' },
  learning: { en: 'Learning', zh: '学习', kk: 'Үйрену' },
  privacy: { en: 'Privacy', zh: '隐私', kk: 'Құпиялылық' },
  support: { en: 'Support', zh: '支持', kk: 'Қолдау' },
  voices: { en: 'Voices', zh: '朗读语音', kk: 'Дауыстар' },
  installedVoices: {
    en: '{{installed}} of {{total}} installed',
    zh: '已安装 {{installed}}/{{total}}',
    kk: '{{installed}}/{{total}} орнатылған',
  },
  voicesHint: {
    en: 'Your phone’s voices read translations aloud. Tap one to hear it.',
    zh: '译文由手机自带的语音朗读，点一下即可试听。',
    kk: 'Аударманы телефоныңыздағы дауыстар оқиды. Тыңдау үшін бірін басыңыз.',
  },
  on: { en: 'On', zh: '已开启', kk: 'Қосулы' },
  off: { en: 'Off', zh: '未开启', kk: 'Өшірулі' },
} satisfies Catalogue;
