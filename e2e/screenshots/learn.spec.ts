import { shiftDate } from '@tildes/domain/study/localDate';
import { lightFormat } from 'date-fns/lightFormat';

import { expect, test } from '../support/fixtures';

/** A Friday, so that the week on Learn Home shows check-ins. */
const STUDY_DATE = new Date('2027-01-15T09:00');

function createCheckInStorage() {
  const today = lightFormat(STUDY_DATE, 'yyyy-MM-dd');
  const dates = Array.from({ length: 12 }, (_, index) => shiftDate(today, -1 - index));
  return Object.fromEntries(dates.map((date) => [`checkIns/${date}`, { date, wordsStudied: 10 }]));
}

test('Learn Home, Daily Study, the Word Bank and dialogues', async ({ app, page }) => {
  await page.clock.setSystemTime(STUDY_DATE);
  await app.openRoute('/learn', { storage: createCheckInStorage(), settings: { dailyGoal: 5 } });
  await app.getControl(app.t('learn.start')).waitFor();
  await app.captureScreen('learn');
  await app.pressControl('options.learningOptions');
  await app.captureScreen('learn-options');
  await app.pressControl('common.close');
  await app.pressControl('learn.calendar');
  await app.captureScreen('learn-calendar');
  await app.pressControl('common.back');

  await app.pressControl('learn.start');
  await app.captureScreen('study-front');
  for (let index = 0; index < 5; index++) {
    await app.pressControl('words.reveal');
    if (index === 2) await app.captureScreen('study');
    await app.pressControl('words.known');
  }
  await app.captureScreen('study-finished');
  await app.pressControl('words.done');

  await app.pressControl('words.title');
  await app.captureScreen('words');
  await app.pressControl('common.favourites');
  await app.captureScreen('words-empty');
  await app.pressControl('words.showAll');
  await app.pressControl('words.category');
  await app.captureScreen('words-categories');
  await app.pressControl('wordCategories.hospital');
  await app.pressControl('words.memorise');
  await app.pressControl('words.reveal');
  await app.captureScreen('words-memorise');
  await app.pressControl('common.close');
  await page.getByRole('searchbox').fill('xindiantu');
  await page.getByText('心电图', { exact: true }).first().click();
  await app.captureScreen('words-detail');
  await app.pressControl('common.back');
  await app.pressControl('common.back');

  await app.pressControl('dialogues.title');
  await app.captureScreen('dialogues');
  await app.pressControl('dialogues.hospital');
  await app.pressControl('dialogues.playAll');
  await app.captureScreen('dialogues-playing');
  await expect(app.getControl(app.t('speech.stopPlayback'))).toBeVisible();
});

test('The alphabets', async ({ app, page }) => {
  await app.openRoute('/learn');
  await app.pressControl(`alphabet.title-${app.kazakhScript}`);
  await app.captureScreen('alphabet');
  await app.getControl(app.kazakhScript === 'kk-Arab' ? 'ءا' : 'Щщ').click();
  await app.captureScreen('alphabet-letter');
  await app.pressControl('speech.startRecording');
  await app.captureScreen('alphabet-recording');
  await app.pressControl('speech.finishRecording');
  await app.getControl(app.t('alphabet.playRecording')).waitFor();
  await app.captureScreen('alphabet-recorded');
  await app.denyMicrophone();
  await app.pressControl('speech.startRecording');
  await app.captureScreen('alphabet-denied');
  await app.pressControl('common.back');
  await app.pressControl('common.back');

  await app.pressControl('alphabet.kidsTitle');
  await app.captureScreen('kids-non-joining');
  await app.swipeRow(page.getByText('алма'));
  await expect(page.getByText('2 / 33')).toBeVisible();
  await app.pressControl('alphabet.next');
  await app.captureScreen('kids');
  await app.pressControl('alphabet.medial');
  await app.captureScreen('kids-medial');
  for (let index = 0; index < 3; index++) await app.pressControl('alphabet.next');
  await app.pressControl('alphabet.final');
  await app.captureScreen('kids-no-example');
});
