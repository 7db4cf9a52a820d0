import { fireEvent, screen } from 'expo-router/testing-library';

import { loadWords } from '@/content/words';
import { historyRepository } from '@/storage/history';
import { wordProgressRepository } from '@/storage/study';

import { createHistoryEntry } from '../createHistoryEntry';
import { createFakeAdapters } from '../fakeAdapters';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';
import { gradeCards } from '../studyCards';

const [FIRST_WORD] = loadWords();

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

  test('opens a word once on a double tap', async () => {
    await renderWithProviders({ url: '/learn/words' });
    const row = screen.getByText(FIRST_WORD.kkCyrl);
    fireEvent.press(row);
    fireEvent.press(row);
    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Word Bank' })).toBeOnTheScreen();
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

  test('opens the Word Bank when its filter selects no word', async () => {
    await renderWithProviders({ url: '/learn/memorise?favourites=true' });
    expect(await screen.findByRole('heading', { name: 'Word Bank' })).toBeOnTheScreen();
  });

  test('leaves the daily schedule unchanged', async () => {
    await renderWithProviders({ url });
    await gradeCards('Known');
    expect(await wordProgressRepository.countStoredRecords()).toBe(0);
  });
});

test('a word plays bundled syllables on a device without a Chinese voice', async () => {
  const adapters = createFakeAdapters();
  adapters.synthesizer.listVoices.mockResolvedValue([]);
  await renderWithProviders({ url: '/learn/words/w0001', adapters });
  await pressControl('Play in Chinese');
  expect(adapters.player.playFile).toHaveBeenCalledTimes(2);
});

test('a word tile under a translation opens the word', async () => {
  await historyRepository.saveRecord(createHistoryEntry({ id: 'entry' }));
  await renderWithProviders({ url: '/history/entry' });
  await pressControl('药店 дәріхана');
  expect(screen.getByText('pharmacy')).toBeOnTheScreen();
});
