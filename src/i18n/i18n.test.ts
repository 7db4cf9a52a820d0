import type { Catalogue } from './catalogue';
import { formatDay } from './formatDate';
import { formatMessage, type MessageKey } from './formatMessage';
import { isolateLeftToRight } from './isolateLeftToRight';
import { CATALOGUES } from './messages';
import { createI18n } from './useI18n';

const MESSAGES = Object.entries<Catalogue>(CATALOGUES).flatMap(([catalogueName, catalogue]) =>
  Object.entries(catalogue).map(([name, message]) => ({
    key: `${catalogueName}.${name}` as MessageKey,
    message,
  })),
);

function listPlaceholders(template: string | { other: string }) {
  const text = typeof template === 'string' ? template : template.other;
  return [...new Set(text.match(/{{\w+}}/g))].sort().join();
}

test('each message has the same placeholders in every language', () => {
  const mismatches = MESSAGES.filter(
    ({ message }) => new Set(Object.values(message).map(listPlaceholders)).size > 1,
  );
  expect(mismatches).toEqual([]);
});

test('no Arabic-script message contains Cyrillic', () => {
  const texts = MESSAGES.map(({ key }) => formatMessage('kk-Arab', key));
  expect(texts.filter((text) => /\p{Script=Cyrillic}/u.test(text))).toEqual([]);
});

test.each([
  ['en', '1 damaged entry cannot be shown.'],
  ['zh', '有 1 条记录已损坏，无法显示。'],
  ['kk-Cyrl', 'Бүлінген 1 жазбаны көрсету мүмкін емес.'],
] as const)('a count of one finds its form in %s', (language, expected) => {
  expect(formatMessage(language, 'history.unreadable', { count: 1 })).toBe(expected);
});

test.each(['kk-Arab', 'kk-Cyrl', 'zh'] as const)('the weekday names in %s differ', (language) => {
  expect(new Set(formatMessage(language, 'learn.weekdayNames').split('|')).size).toBe(7);
});

test("a user's text is inserted as it is", () => {
  const text = '<b> $& {{text}} $t(common:back)';
  expect(formatMessage('en', 'speech.backTranslation', { text })).toBe(`Translated back: ${text}`);
});

test.each([
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 2), '2 January'],
  [new Date(2026, 11, 31), '31 December 2026'],
])('on 8 January 2027, %s is named "%s"', (date, expected) => {
  expect(formatDay(date, createI18n('en').t, new Date(2027, 0, 8, 0, 1))).toBe(expected);
});

test.each(['3.5-5.5', '3,5 – 5,5 mmol/L', '<5', '38.5°C', '10^9/L'])(
  '%s is one left-to-right run inside the Arabic script',
  (run) => {
    expect(isolateLeftToRight(`قان ${run} بولدى`)).toBe(`قان \u2066${run}\u2069 بولدى`);
  },
);
