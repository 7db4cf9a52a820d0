import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findKazakhClip } from '@/content/kazakhAudio';

import { RECORDING_URI } from '../fakeAdapters';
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
    await pressControl('Play Әә');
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

test.each([
  { name: 'a swipe to the left', uiLang: 'en', state: State.END, expectedCount: '2 / 33' },
  {
    name: 'that swipe in a right-to-left layout',
    uiLang: 'kk-Arab',
    state: State.END,
    expectedCount: '33 / 33',
  },
  { name: 'a cancelled swipe', uiLang: 'en', state: State.CANCELLED, expectedCount: '1 / 33' },
] as const)('$name leads to kids card $expectedCount', async ({ uiLang, state, expectedCount }) => {
  await renderWithProviders({ url: '/learn/kids', settings: { uiLang } });
  const events = [State.BEGAN, State.ACTIVE, state].map((eventState) => ({
    state: eventState,
    translationX: -120,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('card-swipe'), events));
  expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});
