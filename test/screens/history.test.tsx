import AsyncStorage from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns/subDays';
import { fireEvent, screen } from 'expo-router/testing-library';

import { historyRepository } from '@/storage/history';

import { createHistoryEntry } from '../createHistoryEntry';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

const PHARMACY = '药店在哪里？';
const THANKS = '谢谢';

const listResults = () =>
  screen.queryAllByText(new RegExp(`${PHARMACY}|${THANKS}`)).map((text) => text.props.children);

async function renderHistory() {
  const createdAt = subDays(new Date(), 1).toISOString();
  const thanks = { sourceText: 'Рақмет', resultText: THANKS, pinyin: 'xiè xie' };
  await historyRepository.saveRecord(
    createHistoryEntry({ id: 'older', createdAt, favourite: true, ...thanks }),
  );
  await historyRepository.saveRecord(createHistoryEntry({ id: 'newer', isUnverified: true }));
  await renderWithProviders();
  await pressControl('History');
}

async function deleteNewestEntry() {
  fireEvent(screen.getByRole('button', { name: PHARMACY }), 'accessibilityAction');
  await advanceTime();
}

test('acceptance 1: after a fresh install, History says that it is empty', async () => {
  await renderWithProviders();
  await pressControl('History');
  expect(screen.getByText('No translations yet.')).toBeOnTheScreen();
});

test('entries are listed newest first under their day', async () => {
  await renderHistory();
  const texts = screen.getAllByText(new RegExp(`Today|Yesterday|${PHARMACY}|${THANKS}`));
  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    PHARMACY,
    'Yesterday',
    THANKS,
  ]);
});

test('the favourites filter hides other entries', async () => {
  await renderHistory();
  await pressControl('Favourites');
  expect(listResults()).toEqual([THANKS]);
});

test.each(['ДӘРІХ', 'ءدارىحانا', '药店', 'yaodian'])(
  'the search "%s" finds an entry',
  async (query) => {
    await renderHistory();
    fireEvent.changeText(screen.getByLabelText('Search'), query);
    expect(listResults()).toEqual([PHARMACY]);
  },
);

test('a deleted entry stays deleted after a restart', async () => {
  await renderHistory();
  await deleteNewestEntry();
  await relaunchApp({ url: '/history' });
  expect(listResults()).toEqual([THANKS]);
});

test('a deletion can be undone', async () => {
  await renderHistory();
  await deleteNewestEntry();
  await pressControl('Undo');
  expect(listResults()).toEqual([PHARMACY, THANKS]);
});

test('clearing deletes nothing until it is confirmed', async () => {
  await renderHistory();
  await pressControl('Clear all');
  expect(await historyRepository.countStoredRecords()).toBe(2);
  fireEvent.press(screen.getByText('Clear all'));
  await advanceTime();
  expect(await historyRepository.countStoredRecords()).toBe(0);
});

test('a reopened entry keeps its unverified mark', async () => {
  await renderHistory();
  await pressControl(PHARMACY);
  expect(screen.getByText(/may be wrong here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read aloud' })).toBeDisabled();
});

test('a reopened entry can be edited on Translate', async () => {
  await renderHistory();
  await pressControl(THANKS);
  await pressControl('Edit and translate again');
  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Рақмет');
});

test('a failed read can be retried', async () => {
  await renderWithProviders();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));
  await pressControl('History');
  await pressControl('Try again');
  expect(screen.getByText('No translations yet.')).toBeOnTheScreen();
});
