import { setPairLanguage } from './languagePair';

const PAIR = { source: 'kk-Cyrl', target: 'zh' } as const;

test('setting one side leaves the other', () => {
  expect(setPairLanguage(PAIR, 'target', 'ru')).toEqual({ source: 'kk-Cyrl', target: 'ru' });
});

test("choosing the other side's language swaps the two", () => {
  expect(setPairLanguage(PAIR, 'source', 'zh')).toEqual({ source: 'zh', target: 'kk-Cyrl' });
});
