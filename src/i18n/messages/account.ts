import type { Catalogue } from '../catalogue';

export const account = {
  pinTitle: { en: 'PIN lock', zh: '密码锁', kk: 'Құпия код' },
  pinIsOff: {
    en: 'Keep your translations private',
    zh: '保护您的翻译记录',
    kk: 'Аудармаларыңызды қорғаңыз',
  },
  pinIsOn: { en: 'The PIN is on', zh: '密码已开启', kk: 'Құпия код қосулы' },
  pinHint: {
    en: 'Tildes asks for the PIN each time it starts. If you forget it, the only way in is to erase the app’s data.',
    zh: '每次启动语伴都需要输入密码。如果忘记密码，只能清除应用的全部数据。',
    kk: 'Тілдес іске қосылған сайын құпия кодты сұрайды. Оны ұмытсаңыз, қолданбаның барлық дерегін өшіруге тура келеді.',
  },
  setPin: { en: 'Set a PIN', zh: '设置密码', kk: 'Код қою' },
  changePin: { en: 'Change the PIN', zh: '修改密码', kk: 'Кодты өзгерту' },
  removePin: { en: 'Remove the PIN', zh: '关闭密码', kk: 'Кодты алып тастау' },
  enterPin: { en: 'Enter your PIN', zh: '请输入密码', kk: 'Құпия кодты енгізіңіз' },
  enterCurrentPin: {
    en: 'Enter your current PIN',
    zh: '请输入当前密码',
    kk: 'Қазіргі кодты енгізіңіз',
  },
  enterNewPin: {
    en: 'Choose a PIN of 4 to 8 digits',
    zh: '请设置 4 到 8 位数字密码',
    kk: '4–8 цифрдан тұратын код таңдаңыз',
  },
  repeatNewPin: { en: 'Enter it once more', zh: '请再输入一次', kk: 'Тағы бір рет енгізіңіз' },
  pinMismatch: {
    en: 'The two PINs differ. Start again.',
    zh: '两次输入不一致，请重新设置。',
    kk: 'Екі код сәйкес емес. Қайта бастаңыз.',
  },
  wrongPin: {
    en: { one: 'Wrong PIN. {{count}} try left.', other: 'Wrong PIN. {{count}} tries left.' },
    zh: '密码错误，还可以试 {{count}} 次。',
    kk: 'Код қате. {{count}} мүмкіндік қалды.',
  },
  lockedOut: {
    en: 'Too many tries. Wait {{seconds}} s.',
    zh: '尝试次数过多，请等待 {{seconds}} 秒。',
    kk: 'Тым көп қателестіңіз. {{seconds}} секунд күтіңіз.',
  },
  pinSaved: { en: 'PIN saved', zh: '密码已保存', kk: 'Код сақталды' },
  pinRemoved: { en: 'PIN removed', zh: '密码已关闭', kk: 'Код алып тасталды' },
  digitsEntered: {
    en: { one: '{{count}} digit entered', other: '{{count}} digits entered' },
    zh: '已输入 {{count}} 位',
    kk: '{{count}} цифр енгізілді',
  },
  deleteDigit: { en: 'Delete the last digit', zh: '删除一位', kk: 'Соңғы цифрды өшіру' },
  submitPin: { en: 'Confirm', zh: '确认', kk: 'Растау' },
  forgotPin: { en: 'Forgot your PIN?', zh: '忘记密码？', kk: 'Кодты ұмыттыңыз ба?' },
  forgotPinWarning: {
    en: 'A PIN cannot be recovered. To use Tildes again, erase your history, photos, progress and settings. This cannot be undone.',
    zh: '密码无法找回。要继续使用语伴，只能清除历史记录、照片、学习进度和设置，且无法恢复。',
    kk: 'Кодты қалпына келтіру мүмкін емес. Қолданбаны қайта пайдалану үшін тарихты, суреттерді, оқу нәтижесін және баптауды өшіру керек. Оны қайтару мүмкін емес.',
  },
  deleteAccount: { en: 'Delete account', zh: '注销账户', kk: 'Тіркелгіні өшіру' },
  deleteWarning: {
    en: 'Your history, photos, progress, settings and PIN are erased from this phone. The lessons stay. This cannot be undone.',
    zh: '这部手机上的历史记录、照片、学习进度、设置和密码都会被清除，课程内容保留。此操作无法撤销。',
    kk: 'Тарих, суреттер, оқу нәтижесі, баптау және құпия код осы телефоннан өшіріледі. Сабақтар қалады. Өшкен деректі қайтару мүмкін емес.',
  },
  confirmationWord: { en: 'delete', zh: '删除', kk: 'өшіру' },
  typeToConfirm: {
    en: 'Type “{{word}}” to confirm',
    zh: '输入“{{word}}”以确认',
    kk: 'Растау үшін «{{word}}» деп жазыңыз',
  },
  eraseEverything: { en: 'Erase everything', zh: '清除全部数据', kk: 'Бәрін өшіру' },
  eraseFailed: {
    en: 'Not everything could be erased. Try again.',
    zh: '未能全部清除，请重试。',
    kk: 'Кейбір дерек өшірілмеді. Қайталап көріңіз.',
  },
} satisfies Catalogue;
