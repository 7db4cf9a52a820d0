import { fireEvent, screen } from 'expo-router/testing-library';

import { loadWords } from '@/content/words';
import { checkInRepository, wordProgressRepository } from '@/storage/study';

import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

const [FIRST_WORD, SECOND_WORD] = loadWords();

const listCheckIns = () => [...checkInRepository.store.getState().records.values()];

async function renderAt(time: string, url: string, dailyGoal: number) {
  await renderWithProviders({ url, settings: { dailyGoal } });
  jest.setSystemTime(new Date(time));
  await advanceTime(10_000);
}

async function gradeCards(grade: 'Known' | 'Again', count = 1) {
  for (let index = 0; index < count; index++) {
    await pressControl('Show meaning');
    await pressControl(grade);
  }
}

describe('Daily Study', () => {
  test('acceptance 9: ten cards at a goal of ten record the check-in and extend the streak', async () => {
    await checkInRepository.saveRecord({ date: '2027-03-09', wordsStudied: 10 });
    await renderAt('2027-03-10T12:00', '/learn', 10);
    expect(screen.getByText('1 day')).toBeOnTheScreen();
    await pressControl('Start');
    await gradeCards('Known', 9);
    expect(listCheckIns()).toHaveLength(1);
    await gradeCards('Known');
    expect(screen.getByText('2 days')).toBeOnTheScreen();
    await relaunchApp({ url: '/learn' });
    expect(listCheckIns()).toContainEqual({ date: '2027-03-10', wordsStudied: 10 });
  });

  test('counts a word graded "again" ten times once', async () => {
    await renderAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Again', 10);
    expect(listCheckIns()).toEqual([{ date: '2027-03-10', wordsStudied: 1 }]);
  });

  test('undo restores the card and withdraws its check-in', async () => {
    await renderAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Known');
    await pressControl('Undo');
    expect(screen.getByText(FIRST_WORD.kkCyrl)).toBeOnTheScreen();
    expect(listCheckIns()).toEqual([]);
  });

  test('resumes at the same card after a restart', async () => {
    await renderAt('2027-03-10T12:00', '/learn/study', 10);
    await gradeCards('Again');
    await relaunchApp({ url: '/learn/study' });
    jest.setSystemTime(new Date('2027-03-10T13:00'));
    await advanceTime(10_000);
    expect(screen.getByText(SECOND_WORD.kkCyrl)).toBeOnTheScreen();
    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  test('starts a new day at midnight, with the words that have become due', async () => {
    await renderAt('2027-03-10T23:59', '/learn/study', 2);
    await gradeCards('Known');
    await advanceTime(60_000);
    expect(screen.getByText('0 / 2')).toBeOnTheScreen();
    expect(screen.getByText(FIRST_WORD.kkCyrl)).toBeOnTheScreen();
  });

  test('offers more words after the goal', async () => {
    await renderAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Known');
    await pressControl('Study more words');
    expect(screen.getByText(SECOND_WORD.kkCyrl)).toBeOnTheScreen();
  });
});

describe('the Word Bank', () => {
  test('drills a word that was found by pinyin and made a favourite', async () => {
    await renderWithProviders({ url: '/learn/words' });
    fireEvent.changeText(screen.getByLabelText('Search'), 'yisheng');
    await pressControl('дәрігер');
    await pressControl('Add to favourites');
    await relaunchApp({ url: '/learn/words' });
    await pressControl('Favourites');
    await pressControl('Memorise');
    expect(screen.getByText('дәрігер')).toBeOnTheScreen();
    expect(screen.getByText('0 / 1')).toBeOnTheScreen();
  });

  test('lists only the chosen category', async () => {
    await renderWithProviders({ url: '/learn/words' });
    await pressControl('Category');
    await pressControl('Body');
    expect(screen.getByText('көз')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_WORD.kkCyrl)).toBeNull();
  });
});

describe('memorisation', () => {
  const url = '/learn/memorise?category=colors';

  test('can show the Chinese first', async () => {
    await renderWithProviders({ url });
    await pressControl('Kazakh first');
    expect(screen.getByLabelText('Play in Chinese')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Play in Kazakh')).toBeNull();
  });

  test('auto-play reads both sides and moves to the next card', async () => {
    const { player, synthesizer } = await renderWithProviders({
      url,
      settings: { repeatCount: 1 },
    });
    await pressControl('Auto-play');
    await advanceTime(1000);
    await advanceTime(1000);
    expect(synthesizer.speakText).toHaveBeenCalledTimes(1);
    expect(player.playFile).toHaveBeenCalledTimes(2);
    expect(screen.getByText(/^1 \//)).toBeOnTheScreen();
  });

  test('leaves the daily schedule unchanged', async () => {
    await renderWithProviders({ url });
    await gradeCards('Known');
    expect(await wordProgressRepository.countStoredRecords()).toBe(0);
  });
});
