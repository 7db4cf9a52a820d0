import { KAZAKH_LANGUAGES } from '@tildes/domain/languages';
import { screen } from 'expo-router/testing-library';

import { loadDialogues } from '@/content/dialogues';
import { findKazakhClip } from '@/content/kazakhAudio';
import { getPhraseText, loadPhrasebook } from '@/content/phrasebook';
import { findReadingSound } from '@/services/audio/findReadingSound';
import { historyRepository } from '@/storage/history';

import { createHistoryEntry } from '../createHistoryEntry';
import { createFakeAdapters, RECORDING_URI } from '../fakeAdapters';
import { advanceTime, pressControl, renderWithProviders } from '../renderWithProviders';

async function openLetter(options: Parameters<typeof renderWithProviders>[0] = {}) {
  const adapters = await renderWithProviders({ url: '/learn/alphabet/kk-Cyrl', ...options });
  await pressControl('Әә');
  return adapters;
}

async function recordAttempt() {
  await pressControl('Start speaking');
  await advanceTime(1000);
  await pressControl('Finish speaking');
  await advanceTime(1000);
}

describe('a letter', () => {
  test('repeats as often as the repeat count says', async () => {
    const { files } = await openLetter({ settings: { repeatCount: 3 } });
    await pressControl('Repeat ×3');
    await advanceTime(5000);
    expect(files.extractClip.mock.calls).toEqual(Array(3).fill([findKazakhClip('ә')]));
  });

  test('uses the device voice when that is chosen', async () => {
    const { synthesizer } = await openLetter({ settings: { lessonVoice: 'device' } });
    await pressControl('Play in Kazakh');
    expect(synthesizer.speakText.mock.calls[0][0].text).toBe('ә');
  });

  test('plays a recording after the reference', async () => {
    const { player } = await openLetter();
    await recordAttempt();
    expect(player.playFile.mock.calls.map(([uri]) => uri)).toEqual([
      expect.stringContaining('clip'),
      RECORDING_URI,
    ]);
  });

  test('deletes its recording when the next letter opens', async () => {
    const { files } = await openLetter();
    await recordAttempt();
    expect(files.deleteFile).not.toHaveBeenCalledWith(RECORDING_URI);
    await pressControl('Next letter');
    expect(files.deleteFile).toHaveBeenCalledWith(RECORDING_URI);
  });

  test('stops recording when it is closed', async () => {
    const { recorder } = await openLetter();
    await pressControl('Start speaking');
    await pressControl('Back');
    expect(recorder.stopRecording).toHaveBeenCalled();
  });

  test('explains a denied microphone', async () => {
    const { recorder } = await openLetter();
    recorder.hasPermission.mockResolvedValue(false);
    await pressControl('Start speaking');
    expect(screen.getByText(/Allow the microphone/)).toBeOnTheScreen();
  });
});

test('a form in the kids alphabet shows a word with the letter in that position', async () => {
  await renderWithProviders({ url: '/learn/kids' });
  expect(screen.getByText('алма')).toBeOnTheScreen();
  await pressControl('Medial');
  expect(screen.getByText('балық')).toBeOnTheScreen();
});

test('a word plays bundled syllables on a device without a Chinese voice', async () => {
  const adapters = createFakeAdapters();
  adapters.synthesizer.listVoices.mockResolvedValue([]);
  await renderWithProviders({ url: '/learn/words/w0001', adapters });
  await pressControl('Play in Chinese');
  expect(adapters.player.playFile).toHaveBeenCalledTimes(2);
});

test('a dialogue plays all of its lines in order', async () => {
  const [{ id, lines }] = loadDialogues();
  const { files } = await renderWithProviders({ url: `/learn/dialogues/${id}` });
  await pressControl('Play all');
  await advanceTime(20_000);
  expect(files.extractClip.mock.calls).toEqual(lines.map((line) => [findKazakhClip(line.kkCyrl)]));
});

test('a word tile under a translation opens the word', async () => {
  await historyRepository.saveRecord(createHistoryEntry({ id: 'entry' }));
  await renderWithProviders({ url: '/history/entry' });
  await pressControl('药店 дәріхана');
  expect(screen.getByText('pharmacy')).toBeOnTheScreen();
});

test.each(KAZAKH_LANGUAGES)(
  'without a voice, only a phrasebook sentence in %s sounds',
  (script) => {
    const [phrase] = loadPhrasebook()[0].sentences;
    expect(findReadingSound(getPhraseText(phrase, script), script, 'missing')).toEqual({
      kind: 'clip',
      clip: findKazakhClip(phrase.kkCyrl),
    });
    expect(findReadingSound('Түйе жайылып жүр.', script, 'missing')).toBeNull();
  },
);
