import { createQuestions } from './exercises';

function createWords(entries: string[]) {
  return entries.map((entry) => {
    const [zh, pinyin] = entry.split(':');
    return { zh, pinyin, kkCyrl: '', kkArab: '' };
  });
}

function listOptions(type: 'fill' | 'recognise', entries: string[], randomValue: number) {
  const vocabulary = createWords(entries);
  const source = { vocabulary, questionWords: vocabulary.slice(0, 1) };
  return createQuestions(type, source, () => randomValue).flatMap(({ options }) => options);
}

it('prefers confusable initials as distractors', () => {
  const entries = ['找:zhǎo', '跑:pǎo', '好:hǎo', '早:zǎo', '少:shǎo', '吵:chǎo'];
  expect(listOptions('fill', entries, 0)).toEqual(['zh', 'z', 'sh', 'ch']);
});

it('prefers confusable finals and other tones as distractors', () => {
  const entries = ['班:bān', '不:bù', '北:běi', '帮:bāng', '半:bàn', '板:bǎn'];
  expect(listOptions('fill', entries, 0.9)).toEqual(['ān', 'āng', 'àn', 'ǎn']);
});

it('never offers a homophone of the answer', () => {
  const entries = ['他:tā', '她:tā', '塔:tǎ', '大:dà', '马:mǎ'];
  expect(listOptions('recognise', entries, 0)).toEqual(['他', '塔', '大', '马']);
});

it('skips a word that has too few distractors', () => {
  expect(listOptions('recognise', ['他:tā', '马:mǎ'], 0)).toEqual([]);
});
