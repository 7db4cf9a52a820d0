import { alignPinyin } from './alignPinyin';

test('a number takes no syllable', () => {
  expect(alignPinyin('吃0.5克', 'chī kè')[0]).toMatchObject([
    { text: '吃', syllable: 'chī' },
    { text: '0.5', syllable: null },
    { text: '克', syllable: 'kè' },
  ]);
});

test('closing punctuation stays with its character', () => {
  expect(alignPinyin('好！”', 'hǎo')).toEqual([
    [{ text: '好', syllable: 'hǎo', punctuation: '！”' }],
  ]);
});

test('syllables continue on the next line', () => {
  expect(alignPinyin('你\n好', 'nǐ hǎo')[1]).toMatchObject([{ text: '好', syllable: 'hǎo' }]);
});
