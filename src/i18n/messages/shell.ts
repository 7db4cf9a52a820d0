import type { Catalogue } from '../catalogue';

export const shell = {
  appName: { en: 'Tildes', zh: '语伴', kk: 'Тілдес' },
  translateTab: { en: 'Translate', zh: '翻译', kk: 'Аударма' },
  conversationTab: { en: 'Conversation', zh: '对话', kk: 'Сөйлесу' },
  photoTab: { en: 'Photo', zh: '拍照', kk: 'Сурет' },
  learnTab: { en: 'Learn', zh: '学习', kk: 'Үйрену' },
  settingsTab: { en: 'Settings', zh: '设置', kk: 'Баптау' },
  continueInLanguage: {
    en: 'Continue in English',
    zh: '使用中文界面',
    kk: 'Қазақ тілінде жалғастыру',
  },
  crashTitle: { en: 'Something went wrong', zh: '出了点问题', kk: 'Ақау шықты' },
  crashHint: {
    en: 'Your saved data is safe. Try again, or restart the app.',
    zh: '已保存的内容不受影响。请重试，或重新打开应用。',
    kk: 'Сақталған деректеріңіз орнында. Қайталап көріңіз немесе қолданбаны қайта ашыңыз.',
  },
  writeFailed: {
    en: 'Could not save. Free some space on your phone and try again.',
    zh: '保存失败。请清理手机空间后重试。',
    kk: 'Сақталмады. Телефоннан орын босатып, қайталап көріңіз.',
  },
  unreadable: {
    en: 'Some saved data was damaged and could not be read.',
    zh: '部分已保存的数据已损坏，无法读取。',
    kk: 'Сақталған деректердің бір бөлігі бүлініп, оқылмады.',
  },
  historyFull: {
    en: 'History is full, so this translation was not saved. Delete some entries.',
    zh: '历史记录已满，这条翻译未保存。请删除一些记录。',
    kk: 'Тарих толды, бұл аударма сақталмады. Біраз жазбаны өшіріңіз.',
  },
} satisfies Catalogue;
