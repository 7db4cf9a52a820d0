import type { SpokenLanguage } from '@tildes/domain/languages';
import { describe, expect, it } from 'vitest';
import { findFaults, isMinorFault, type Fault } from '../../../src/translation/checks/findFaults';
import { createSentence } from '../../../src/translation/checks/sentence';

type Pair = [language: SpokenLanguage, text: string, kazakhText: string];

function checkBothWays([language, text, kazakhText]: Pair) {
  const sentence = createSentence(text, language);
  const kazakhSentence = createSentence(kazakhText, 'kk');
  return [findFaults(sentence, kazakhSentence), findFaults(kazakhSentence, sentence)];
}

const CORRECT_PAIRS: Pair[] = [
  ['zh', '一天三次，一次两片。', 'Күніне 3 рет екі таблеткадан ішіңіз.'],
  ['zh', '高于13时不要运动。', '13-тен жоғары болса, жаттығу жасамаңыз.'],
  ['en', 'Do not drive if it is below 5.', '5-тен төмен болса, көлік жүргізбеңіз.'],
  ['zh', '降不到95以下。', '95-тен түспейді.'],
  ['zh', '请不要喝酒。', 'Ішімдік ішпеңіз.'],
  ['zh', '吃0.5克。', '500 мг ішіңіз.'],
  ['zh', '等半个小时。', '30 минут күтіңіз.'],
  ['zh', '下午三点半来。', 'Сағат 15:30-да келіңіз.'],
  ['zh', '12月5号，星期三。', '5 желтоқсан, сәрсенбі.'],
  ['zh', '号码是0991。', 'Нөмірі 0991.'],
  ['zh', '号码是零九九一。', 'Нөмірі 0991.'],
  ['zh', '打八折。', '20 пайыз жеңілдік.'],
  ['zh', '三四十块钱。', '30-40 юань.'],
  ['zh', '你有没有发烧？', 'Қызуыңыз бар ма?'],
  ['zh', '您的肺特别好。', 'Өкпеңіз өте жақсы.'],
  ['zh', '不要超过4片。', '4 таблеткадан артық ішпеңіз.'],
  ['zh', '三天左右。', 'Шамамен үш күн.'],
  ['en', 'I have no fever or cough.', 'Қызуым да жоқ, жөтелім де жоқ.'],
  ['en', 'Your room is ready.', 'Бөлмеңіз дайын.'],
  ['en', 'Take it twice a day.', 'Күніне екі рет ішіңіз.'],
  ['ru', 'Приходите в половине девятого.', 'Сегіз жарымда келіңіз.'],
];

const CHANGED_PAIRS: [Fault, ...Pair][] = [
  ['quantity', 'zh', '体温38.5度。', 'Қызуы 35,8 градус.'],
  ['quantity', 'zh', '吃2.5毫克。', '25 мг ішіңіз.'],
  ['quantity', 'zh', '号码是0991。', 'Нөмірі 991.'],
  ['quantity', 'zh', '号码是123456789012345678。', 'Нөмірі 123456789012345680.'],
  ['quantity', 'zh', '吃半片。', 'Бір таблетка ішіңіз.'],
  ['quantity', 'zh', '吃一片。', 'Екі таблетка ішіңіз.'],
  ['quantity', 'zh', '吃5毫克。', '5 грамм ішіңіз.'],
  ['quantity', 'zh', '吃5毫克。', 'Бесеуін ішіңіз.'],
  ['quantity', 'zh', '一天三次，一次两片。', 'Күніне екі рет үш таблеткадан.'],
  ['quantity', 'zh', '一天两次，一次两片。', 'Күніне екі рет бір таблеткадан.'],
  ['quantity', 'zh', '一周以后来。', 'Бір айдан кейін келіңіз.'],
  ['opposite', 'zh', '每周吃一次。', 'Күніне бір рет ішіңіз.'],
  ['quantity', 'zh', '打10个单位。', '10 мл салыңыз.'],
  ['quantity', 'zh', '星期三来。', 'Бейсенбіде келіңіз.'],
  ['quantity', 'en', 'Take the tablets.', '3 таблетка ішіңіз.'],
  ['quantity', 'ru', 'Пейте пятнадцать дней.', 'Елу күн ішіңіз.'],
  ['currency', 'zh', '这个50元。', 'Бұл 50 теңге.'],
  ['currency', 'en', 'Do you take dollars?', 'Рубль аласыз ба?'],
  ['currency', 'en', 'It costs 50.', 'Бұл 50 теңге тұрады.'],
  ['negation', 'zh', '不要吃这个药。', 'Бұл дәріні ішіңіз.'],
  ['negation', 'zh', '我不过敏。', 'Менде аллергия бар.'],
  ['negation', 'zh', '不要喝酒，不要开车。', 'Арақ ішпеңіз, көлік айдаңыз.'],
  ['negation', 'en', 'You can drive.', 'Көлік айдауға болмайды.'],
  ['negation', 'ru', 'Вы не курите?', 'Темекі шегесіз бе?'],
  ['opposite', 'zh', '左腿疼。', 'Оң аяғым ауырады.'],
  ['opposite', 'zh', '最多吃4片。', '4 таблеткадан артық ішіңіз.'],
  ['opposite', 'zh', '不要超过4片。', 'Кемінде 4 таблетка ішіңіз.'],
  ['opposite', 'zh', '饭前吃。', 'Тамақтан кейін ішіңіз.'],
  ['opposite', 'en', 'Come after the test.', 'Тексеруден бұрын келіңіз.'],
  ['opposite', 'ru', 'Принимайте утром.', 'Кешке ішіңіз.'],
  ['opposite', 'zh', '您的血压偏低。', 'Қан қысымыңыз жоғары.'],
  ['opposite', 'zh', '低于39度就吃。', '39 градустан асса, ішіңіз.'],
  ['opposite', 'en', 'It does not go above 38.', '38-ден түспейді.'],
  ['opposite', 'zh', '请不要喝酒。', 'Су ішпеңіз.'],
  ['quantity', 'zh', '吃两盒。', 'Екі таблетка ішіңіз.'],
  ['negation', 'en', 'You can enter without a mask.', 'Маскасыз кіруге болмайды.'],
  ['opposite', 'zh', '头晕的话不要吃。', 'Басыңыз жаман айналса, ішіңіз.'],
  ['negation', 'en', 'Split the tablet.', 'Таблетканы бөлмеңіз.'],
  ['negation', 'en', 'Come tomorrow.', 'Ертең келмей-ақ қойыңыз.'],
  ['drug', 'zh', '我对胰腺过敏。', 'Пенициллинге аллергиям бар.'],
];

const FAULTY_TRANSLATIONS: [Fault, ...Pair][] = [
  ['term', 'zh', '我的肾脏疼。', 'Көпірім ауырады.'],
  ['script', 'zh', '请坐下。', 'Please sit down.'],
  ['script', 'en', 'Sit down.', 'Отырыңыз 坐.'],
  ['script', 'en', 'Sit down.', '<b>Отырыңыз.'],
  [
    'length',
    'en',
    'Go to the desk, show them your passport and wait until they call your name.',
    'Барыңыз.',
  ],
  ['repetition', 'en', 'It is very good for you.', 'Бұл өте жақсы, өте жақсы, өте жақсы.'],
  ['address', 'en', 'Where do you live?', 'Сен қайда тұрасың?'],
];

describe('findFaults', () => {
  it.each(CORRECT_PAIRS)('accepts %s %s and %s both ways', (...pair) => {
    expect(checkBothWays(pair)).toEqual([[], []]);
  });

  it('treats a paraphrased negation as a minor fault', () => {
    const faults = checkBothWays(['zh', '最多吃4片。', '4 таблеткадан артық ішпеңіз.']).flat();
    expect(faults).toEqual(['implicitNegation']);
    expect(faults.every(isMinorFault)).toBe(true);
  });

  it.each(CHANGED_PAIRS)('finds a %s fault between %s %s and %s both ways', (fault, ...pair) => {
    for (const faults of checkBothWays(pair)) expect(faults).toContain(fault);
  });

  it.each(FAULTY_TRANSLATIONS)('finds a %s fault when %s %s becomes %s', (fault, ...pair) => {
    expect(checkBothWays(pair)[0]).toContain(fault);
  });
});
