import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { loadWords } from '@/content/words';
import { updateSettings } from '@/storage/settings';
import { checkInRepository } from '@/storage/study';

import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';
import { gradeCards, pressGuardedControl } from '../studyCards';

const [FIRST_WORD, SECOND_WORD] = loadWords();

const listCheckIns = () => [...checkInRepository.store.getState().records.values()];

async function openRouteAt(time: string, url: string, dailyGoal: number) {
  await renderWithProviders({ url, settings: { dailyGoal } });
  jest.setSystemTime(new Date(time));
  await advanceTime(10_000);
}

const setDailyGoal = (dailyGoal: number) => act(() => updateSettings({ dailyGoal }));

describe('Daily Study', () => {
  test('acceptance 9: ten cards at a goal of ten record the check-in and extend the streak', async () => {
    await checkInRepository.saveRecord({ date: '2027-03-09', wordsStudied: 10 });
    await openRouteAt('2027-03-10T12:00', '/learn', 10);
    expect(screen.getByText('1 day')).toBeOnTheScreen();
    await pressControl('Start');
    await gradeCards('Known', 9);
    expect(listCheckIns()).toHaveLength(1);
    await gradeCards('Known');
    expect(screen.getByText('2 days')).toBeOnTheScreen();
    await relaunchApp({ url: '/learn' });
    expect(listCheckIns()).toContainEqual({ date: '2027-03-10', wordsStudied: 10 });
  });

  test('asks a Kazakh speaker for the meaning of the Chinese word', async () => {
    await renderWithProviders({ url: '/learn/study', settings: { uiLang: 'kk-Cyrl' } });
    expect(screen.getByText(FIRST_WORD.zh[0])).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_WORD.kkCyrl)).toBeNull();
  });

  test('counts a word graded "again" ten times once', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Again', 10);
    expect(listCheckIns()).toEqual([{ date: '2027-03-10', wordsStudied: 1 }]);
  });

  test('undo restores the card and withdraws its check-in', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Known');
    await pressControl('Undo');
    expect(screen.getByText(FIRST_WORD.kkCyrl)).toBeOnTheScreen();
    expect(listCheckIns()).toEqual([]);
  });

  test('resumes at the same card after a restart', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 10);
    await gradeCards('Again');
    await relaunchApp({ url: '/learn/study' });
    jest.setSystemTime(new Date('2027-03-10T13:00'));
    await advanceTime(10_000);
    expect(screen.getByText(SECOND_WORD.kkCyrl)).toBeOnTheScreen();
    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  test('starts a new day at midnight, with the words that have become due', async () => {
    await openRouteAt('2027-03-10T23:59', '/learn/study', 2);
    await gradeCards('Known');
    await advanceTime(60_000);
    expect(screen.getByText('0 / 2')).toBeOnTheScreen();
    expect(screen.getByText(FIRST_WORD.kkCyrl)).toBeOnTheScreen();
  });

  test('offers more words after the goal', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Known');
    await pressGuardedControl('Study more words');
    expect(screen.getByText(SECOND_WORD.kkCyrl)).toBeOnTheScreen();
  });
});

describe('a card', () => {
  beforeEach(() => openRouteAt('2027-03-10T12:00', '/learn/study', 1));

  test('announces its meaning when it is revealed', async () => {
    await pressGuardedControl('Show meaning');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(FIRST_WORD.zh);
  });

  test('is not graded by a double tap on "Show meaning"', async () => {
    await pressGuardedControl('Show meaning');
    await pressControl('Known');
    expect(screen.getByText('0 / 1')).toBeOnTheScreen();
  });

  test('leaves the finish screen open after a double tap on its grade', async () => {
    await gradeCards('Known');
    await pressControl('Done');
    expect(screen.getByText('Checked in today')).toBeOnTheScreen();
  });
});

describe('a change of the goal', () => {
  test('records the check-in if the lower goal is already met', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 10);
    await gradeCards('Known', 2);
    await setDailyGoal(2);
    expect(listCheckIns()).toEqual([{ date: '2027-03-10', wordsStudied: 2 }]);
  });

  test('keeps counting words in a check-in that was already recorded', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Known');
    await setDailyGoal(10);
    await gradeCards('Known');
    expect(listCheckIns()).toEqual([{ date: '2027-03-10', wordsStudied: 2 }]);
  });

  test('does not reveal the word that it puts first', async () => {
    await openRouteAt('2027-03-10T12:00', '/learn/study', 1);
    await gradeCards('Again');
    await pressGuardedControl('Show meaning');
    await setDailyGoal(2);
    expect(screen.getByText(SECOND_WORD.kkCyrl)).toBeOnTheScreen();
    expect(screen.getByText('Show meaning')).toBeOnTheScreen();
  });
});
