import { isReverseDirection } from './isReverseDirection';

test.each([
  ['请明天做 CT。', 'kk-Cyrl', 'zh'],
  ['ءۇش كۇن؟', 'zh', 'kk-Arab'],
  ['Сәлем', 'kk-Arab', 'kk-Cyrl'],
  ['Hello', 'zh', 'en'],
] as const)('"%s" reverses the direction from %s to %s', (text, source, target) => {
  expect(isReverseDirection(text, { source, target })).toBe(true);
});

test.each([
  ['阿莫西林 бар ма?', 'kk-Cyrl', 'zh'],
  ['阿莫西林 بار ما؟', 'kk-Cyrl', 'zh'],
  ['What is 阿莫西林?', 'en', 'zh'],
  ['Привет', 'kk-Cyrl', 'ru'],
  ['120/80', 'kk-Cyrl', 'zh'],
] as const)('"%s" keeps the direction from %s to %s', (text, source, target) => {
  expect(isReverseDirection(text, { source, target })).toBe(false);
});
