import { convertZhuyinToPinyin } from './zhuyin';

it.each([
  ['ㄇㄚ', 'mā'],
  ['ㄉㄜ1', 'de'],
  ['ㄈ', 'fō'],
  ['ㄕ4', 'shì'],
  ['ㄧㄡ3', 'yǒu'],
  ['ㄌㄧㄡ4', 'liù'],
  ['ㄧㄥ', 'yīng'],
  ['ㄨㄥ', 'wēng'],
  ['ㄓㄨㄥ', 'zhōng'],
  ['ㄍㄨㄟ4', 'guì'],
  ['ㄒㄩㄥ2', 'xióng'],
  ['ㄩㄣ2', 'yún'],
  ['ㄌㄩㄝ4', 'lüè'],
])('converts %s to %s', (name, expected) => {
  expect(convertZhuyinToPinyin(name)).toBe(expected);
});
