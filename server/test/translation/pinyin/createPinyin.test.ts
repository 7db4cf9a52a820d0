import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPinyin } from '../../../src/translation/pinyin/createPinyin';

describe('createPinyin', () => {
  it.each([
    ['还钱', 'huán qián'],
    ['还疼吗', 'hái téng ma'],
    ['我得去医院', 'wǒ děi qù yī yuàn'],
    ['跑得快', 'pǎo de kuài'],
    ['他得肺炎了', 'tā dé fèi yán le'],
    ['慢慢地走', 'màn màn de zǒu'],
    ['坐地铁', 'zuò dì tiě'],
    ['院长', 'yuàn zhǎng'],
    ['多长时间', 'duō cháng shí jiān'],
    ['脸上长湿疹', 'liǎn shang zhǎng shī zhěn'],
    ['吃过药', 'chī guo yào'],
    ['有过敏', 'yǒu guò mǐn'],
    ['多少钱', 'duō shao qián'],
    ['咽不下去', 'yàn bu xià qù'],
    ['理发', 'lǐ fà'],
    ['睡不着觉', 'shuì bù zháo jiào'],
  ])('selects the reading of the polyphone in %s', (text, expected) => {
    expect(createPinyin(text)).toBe(expected);
  });

  it.each([
    ['心脏', 'xīn zàng'],
    ['肝脏', 'gān zàng'],
    ['呕吐', 'ǒu tù'],
    ['吐痰', 'tǔ tán'],
    ['咳痰', 'ké tán'],
    ['淋巴结', 'lín bā jié'],
    ['量血压', 'liáng xuè yā'],
    ['剂量', 'jì liàng'],
    ['子宫切除', 'zǐ gōng qiē chú'],
    ['头发晕', 'tóu fā yūn'],
  ])('reads the medical term %s', (text, expected) => {
    expect(createPinyin(text)).toBe(expected);
  });

  it.each([
    ['谢谢', 'xiè xie'],
    ['朋友', 'péng you'],
    ['肚子', 'dù zi'],
    ['哪儿', 'nǎ er'],
    ['疼不疼', 'téng bu téng'],
    ['闺女', 'guī nü'],
  ])('writes the neutral tone in %s', (text, expected) => {
    expect(createPinyin(text)).toBe(expected);
  });

  it('keeps the tone where a neutral-tone word spans a word boundary', () => {
    expect(createPinyin('发生意外')).toBe('fā shēng yì wài');
  });

  it('omits digits, Latin letters, punctuation and emoji', () => {
    expect(createPinyin('👩‍⚕️ CT，50元。心脏')).toBe('yuán xīn zàng');
  });

  it('returns one syllable for each Han character of any text', () => {
    const unit = fc.constantFrom(...'得地还一不了儿子谢𠮷〇々 a5，\n😀');
    const property = fc.property(fc.string({ unit }), (text) => {
      const syllables = createPinyin(text).split(' ').filter(Boolean);
      expect(syllables).toHaveLength(text.match(/\p{Script=Han}/gu)?.length ?? 0);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
