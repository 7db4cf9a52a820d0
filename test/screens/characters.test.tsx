import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeAdapters } from '../fakeAdapters';
import { listPlayedSyllables } from '../listPlayedSyllables';
import { advanceTime, pressControl, renderWithProviders } from '../renderWithProviders';

const url = `/learn/characters/${encodeURIComponent('药')}`;

const getCurrentStroke = () => screen.getByRole('radio', { checked: true });

test('a search by traditional form leads to the details', async () => {
  await renderWithProviders({ url: '/learn/characters' });
  fireEvent.changeText(await screen.findByLabelText('Search'), '藥');
  await pressControl('药 yào');
  for (const text of ['дәрі', '艹', '9', 'Top, bottom', '藥', 'AXQY']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a character plays as many times as the repeat count', async () => {
  const adapters = await renderWithProviders({ url, settings: { repeatCount: 3 } });
  await pressControl(/^Repeat/);
  await advanceTime(5000);
  expect(listPlayedSyllables(adapters)).toEqual(['yào', 'yào', 'yào']);
});

test('an example word plays on a phone without a Chinese voice', async () => {
  const adapters = createFakeAdapters();
  adapters.synthesizer.listVoices.mockResolvedValue([]);
  await renderWithProviders({ url, adapters });
  await pressControl('Play 药店');
  expect(listPlayedSyllables(adapters)).toEqual(['yào', 'diàn']);
});

test('stepping shows the next stroke and stays on it', async () => {
  await renderWithProviders({ url });
  await pressControl('Stroke 4');
  await pressControl('Next stroke');
  await advanceTime(3000);
  expect(getCurrentStroke()).toHaveAccessibleName('Stroke 5');
});

test('replaying starts again and advances by itself', async () => {
  await renderWithProviders({ url });
  await pressControl('Stroke 9');
  await pressControl('Replay strokes');
  await advanceTime(1000);
  expect(getCurrentStroke()).toHaveAccessibleName('Stroke 2');
});

test('a link to an unlisted character offers the list', async () => {
  await renderWithProviders({ url: '/learn/characters/x' });
  await pressControl('Show all characters');
  expect(screen.getByText('2,000 characters')).toBeOnTheScreen();
});
