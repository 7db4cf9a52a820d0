import type { Catalogue } from '../catalogue';

export const feedback = {
  title: { en: 'Feedback', zh: '意见反馈', kk: 'Пікір жіберу' },
  message: { en: 'Your message', zh: '反馈内容', kk: 'Хабарыңыз' },
  messagePlaceholder: {
    en: 'A wrong translation, a problem or an idea',
    zh: '翻译错误、使用问题或建议',
    kk: 'Қате аударма, ақау немесе ұсыныс',
  },
  contact: {
    en: 'Contact (optional)',
    zh: '联系方式（选填）',
    kk: 'Байланыс дерегі (міндетті емес)',
  },
  contactPlaceholder: {
    en: 'Phone, WeChat or email',
    zh: '电话、微信或邮箱',
    kk: 'Телефон не пошта',
  },
  retention: {
    en: 'We store only your message, your contact and the time, and delete them after 90 days.',
    zh: '我们只保存反馈内容、联系方式和时间，90 天后删除。',
    kk: 'Біз тек хабарыңызды, байланыс дерегіңізді және уақытын сақтаймыз, 90 күннен кейін өшіреміз.',
  },
  send: { en: 'Send', zh: '发送', kk: 'Жіберу' },
  thanks: { en: 'Sent. Thank you!', zh: '已发送，谢谢！', kk: 'Жіберілді. Рақмет!' },
  queuedHint: {
    en: 'Saved. It will be sent when there is a connection.',
    zh: '已保存，联网后会自动发送。',
    kk: 'Сақталды. Интернет қосылғанда жіберіледі.',
  },
  yourMessages: { en: 'Your messages', zh: '我的反馈', kk: 'Хабарларыңыз' },
  queued: { en: 'Queued', zh: '待发送', kk: 'Кезекте' },
  sent: { en: 'Sent', zh: '已发送', kk: 'Жіберілді' },
} satisfies Catalogue;
