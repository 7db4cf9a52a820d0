import type { Catalogue } from '../catalogue';

export const about = {
  title: { en: 'About Tildes', zh: '关于语伴', kk: 'Тілдес туралы' },
  version: { en: 'Version {{version}}', zh: '版本 {{version}}', kk: 'Нұсқа {{version}}' },
  privacyDevice: {
    en: 'Your history, photos and progress stay on this phone. There is no sign-in, no analytics and no crash reporting.',
    zh: '历史记录、照片和学习进度只保存在这部手机上。没有登录，没有统计分析，也不上传崩溃报告。',
    kk: 'Тарих, суреттер және оқу нәтижесі осы телефонда қалады. Тіркелу қажет емес, статистика мен ақау есебі жіберілмейді.',
  },
  privacyServer: {
    en: 'Text, speech and photos go to our own server to be translated, and are discarded as soon as it has answered. Only feedback that you send is stored, for 90 days.',
    zh: '文字、语音和照片会发送到我们自己的服务器翻译，处理完立即删除。只有您主动发送的反馈会保存 90 天。',
    kk: 'Мәтін, дауыс және сурет аудару үшін өз серверімізге жіберіледі де, жауап берілген бойда жойылады. Тек сіз жіберген пікір 90 күн сақталады.',
  },
  models: { en: 'Models', zh: '模型', kk: 'Модельдер' },
  data: { en: 'Data', zh: '数据', kk: 'Деректер' },
  recordings: { en: 'Recordings', zh: '录音', kk: 'Дыбыс жазбалары' },
  artwork: { en: 'Fonts and pictures', zh: '字体和图片', kk: 'Қаріптер мен суреттер' },
} satisfies Catalogue;
