import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';

async function scrollToEnd({ page }: AppDriver) {
  await page.mouse.move(180, 200);
  await page.mouse.wheel(0, 3000);
}

test('Pinyin tables, blending and lookup', async ({ app }) => {
  await app.openRoute('/learn/pinyin');
  await app.captureScreen('pinyin');
  for (const table of ['initials', 'finals', 'whole', 'tones'] as const) {
    await app.pressControl(`pinyin.table-${table}`);
    await app.captureScreen(`pinyin-${table}`);
    await app.pressControl('common.back');
  }

  await app.pressControl('pinyin.blending');
  await app.captureScreen('pinyin-blending');
  await app.pressControl('pinyin.part-tone');
  await app.pressControl('pinyin.blend');
  await app.captureScreen('pinyin-blending-tone');
  await app.pressControl('common.back');

  await app.pressControl('pinyin.lookup');
  await app.getControl('B').click();
  await app.getControl('ban').click();
  await app.captureScreen('pinyin-lookup');
});

test('Pinyin textbook', async ({ app }) => {
  await app.openRoute('/learn/pinyin/textbook');
  await app.captureScreen('textbook');
  await app.pressControl('pinyin.lesson', { number: 1 });
  await app.captureScreen('textbook-page');
  await app.pressControl('common.back');
  await scrollToEnd(app);
  await app.captureScreen('textbook-end');
  await app.pressControl('pinyin.lesson', { number: 14 });
  await scrollToEnd(app);
  await app.captureScreen('textbook-rhyme');
  await app.pressControl('pinyin.readPage');
  await app.captureScreen('textbook-reading');
});

test('Pinyin exercises', async ({ app, page }) => {
  await app.openRoute('/learn/pinyin');
  await app.pressControl('pinyin.exercise-recognise');
  await app.captureScreen('exercise-recognise');
  await app.pressControl('common.back');

  await app.pressControl('pinyin.exercise-fill');
  await app.captureScreen('exercise-fill');
  for (let index = 0; index < 10; index++) {
    await page.getByRole('radio').first().click();
    if (index === 3) await app.captureScreen('exercise-feedback');
    await app.pressControl('pinyin.nextQuestion');
  }
  await app.captureScreen('exercise-score');
  await app.pressControl('common.back');
  await expect(page.getByText(app.t('pinyin.results'))).toBeVisible();
  await scrollToEnd(app);
  await app.captureScreen('exercise-results');
});

test('Characters', async ({ app, page }) => {
  await app.openRoute('/learn/characters');
  await app.captureScreen('characters');
  await page.getByRole('searchbox').fill('qqq');
  await app.captureScreen('characters-no-matches');
  await page.getByRole('searchbox').fill('yao');
  await app.captureScreen('characters-search');
  await app.getControl('药 yào').click();
  await app.pressControl('characters.stroke', { number: 6 });
  await app.captureScreen('character');
  await scrollToEnd(app);
  await app.captureScreen('character-words');
});
