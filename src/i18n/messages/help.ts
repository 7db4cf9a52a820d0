import type { Catalogue } from '../catalogue';

export const help = {
  title: { en: 'Help and support', zh: '帮助与客服', kk: 'Көмек' },
  writeToUs: { en: 'Write to us', zh: '联系我们', kk: 'Бізге жазыңыз' },
  'question-trust': {
    en: 'Can I trust a translation?',
    zh: '翻译可靠吗？',
    kk: 'Аудармаға сенуге бола ма?',
  },
  'answer-trust': {
    en: 'Machine translation can be wrong, even without a warning. Check the back-translation under the result, and ask the doctor to write down doses and amounts.',
    zh: '机器翻译可能出错，即使没有出现警告。请查看译文下方的回译，并请医生把剂量和金额写下来。',
    kk: 'Ескерту шықпаса да, машиналық аударма қате болуы мүмкін. Нәтиженің астындағы кері аударманы оқыңыз, дәрі мөлшері мен соманы дәрігерге жаздырып алыңыз.',
  },
  'question-voice': {
    en: 'Why is Kazakh not read aloud?',
    zh: '为什么不能朗读哈萨克语？',
    kk: 'Қазақша неге дауыстап оқылмайды?',
  },
  'answer-voice': {
    en: 'Translations are read by your phone’s voices, and most Android phones have no Kazakh one. Lessons and ready-made phrases have their own audio.',
    zh: '译文由手机自带的语音朗读，而多数安卓手机没有哈萨克语语音。课程和常用语自带音频。',
    kk: 'Аударманы телефонның дауысы оқиды, ал Android телефондардың көбінде қазақша дауыс жоқ. Сабақтар мен дайын сөйлемдердің өз дыбысы бар.',
  },
  'question-recognition': {
    en: 'Why was I misheard?',
    zh: '为什么识别不准？',
    kk: 'Сөзім неге қате танылды?',
  },
  'answer-recognition': {
    en: 'Hold the phone close and say one short, whole sentence. A number said alone is easily misheard, so say it with its unit. You can correct the text afterwards.',
    zh: '请靠近手机，说一句简短完整的话。单独说数字容易听错，请连同单位一起说。识别后还可以修改文字。',
    kk: 'Телефонды жақын ұстап, бір қысқа, толық сөйлем айтыңыз. Жеке айтылған сан жиі қате танылады, оны өлшемімен бірге айтыңыз. Мәтінді кейін түзетуге болады.',
  },
  'question-permissions': {
    en: 'The microphone or camera does not work',
    zh: '麦克风或相机不能用',
    kk: 'Микрофон не камера істемейді',
  },
  'answer-permissions': {
    en: 'Open your phone’s settings, find Tildes and allow the microphone and the camera. You can type, or choose a photo from your library, without them.',
    zh: '请在手机设置中找到语伴，允许使用麦克风和相机。即使不允许，也可以打字或从相册选择照片。',
    kk: 'Телефон баптауынан Тілдесті тауып, микрофон мен камераға рұқсат беріңіз. Оларсыз да мәтін теруге, дайын суретті таңдауға болады.',
  },
  'question-offline': {
    en: 'What works without internet?',
    zh: '没有网络时能用什么？',
    kk: 'Интернетсіз не жұмыс істейді?',
  },
  'answer-offline': {
    en: 'All lessons, the ready-made phrases, History and conversion between the two Kazakh scripts. Speech, photos and other translations need internet.',
    zh: '全部课程、常用语、历史记录和两种哈萨克文字的互转。语音、拍照和其他翻译需要联网。',
    kk: 'Барлық сабақ, дайын сөйлемдер, тарих және төте жазу мен кириллді өзара ауыстыру. Дауыс, сурет және басқа аударма үшін интернет керек.',
  },
  'question-photo': {
    en: 'How do I photograph a report?',
    zh: '怎样拍化验单？',
    kk: 'Талдау қағазын қалай суретке түсіремін?',
  },
  'answer-photo': {
    en: 'Lay it flat in good light and fill the picture with the whole table. Tap any row of the result to compare it with the photo.',
    zh: '把单据放平，保证光线充足，让整张表格占满画面。点结果中的任意一行，可以对照原图。',
    kk: 'Қағазды жарық жерге тегіс қойып, кестені толық түсіріңіз. Суретпен салыстыру үшін нәтиженің кез келген жолын басыңыз.',
  },
} satisfies Catalogue;
