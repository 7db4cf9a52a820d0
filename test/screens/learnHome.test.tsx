import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { screen } from 'expo-router/testing-library';

import { formatMessage } from '@/i18n/formatMessage';

import { renderWithProviders } from '../renderWithProviders';

const CONTENT_DIRECTORY = resolve('src/content/generated');
const evaluatedFiles: string[] = [];

for (const fileName of readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  const path = resolve(CONTENT_DIRECTORY, fileName);
  if (!fileName.endsWith('.json') || /illustrations.(learn|photo)/.test(fileName)) continue;
  jest.doMock(path, () => {
    evaluatedFiles.push(fileName);
    return jest.requireActual(path);
  });
}

test('content is evaluated only once a lesson needs it', async () => {
  for (const url of ['/', '/learn', '/learn/dialogues']) {
    await renderWithProviders({ url });
    screen.unmount();
  }
  expect(evaluatedFiles).toEqual(['dialogues.json']);
});

test('Learn Home has all eight entries', async () => {
  await renderWithProviders({ url: '/learn' });
  const title =
    /^((Arabic|Cyrillic|Kids) alphabet|Word Bank|Daily Study|Dialogues|Pinyin|Characters)$/;
  expect(screen.getAllByText(title)).toHaveLength(8);
});

test.each([
  ['en', ['kk', 'zh']],
  ['kk-Cyrl', ['zh', 'kk']],
] as const)('Learn Home in %s lists the languages in the order %j', async (uiLang, languages) => {
  await renderWithProviders({ url: '/learn', settings: { uiLang } });
  const headings = screen.getAllByRole('heading').slice(-2);
  languages.forEach((language, index) =>
    expect(headings[index]).toHaveTextContent(formatMessage(uiLang, `languages.${language}`)),
  );
});
