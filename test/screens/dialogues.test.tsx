import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { loadDialogues } from '@/content/dialogues';
import { findKazakhClip } from '@/content/kazakhAudio';

import { advanceTime, pressControl, renderWithProviders } from '../renderWithProviders';

test('a dialogue plays all of its lines in order', async () => {
  const [{ scene, lines }] = loadDialogues();
  const { files } = await renderWithProviders({ url: `/learn/dialogues/${scene}` });
  await pressControl('Play all');
  await advanceTime(20_000);
  expect(files.extractClip.mock.calls).toEqual(
    lines.map((line) => [findKazakhClip(line.kk.kkCyrl)]),
  );
});

test('the screen stays on while a whole dialogue plays', async () => {
  await renderWithProviders({ url: '/learn/dialogues/hospital' });
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressControl('Play all');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('leaving a dialogue stops its playback', async () => {
  const { player } = await renderWithProviders({ url: '/learn/dialogues/hospital' });
  await pressControl('Play all');
  await pressControl('Back');
  await advanceTime(5000);
  expect(player.playFile).toHaveBeenCalledTimes(1);
});

test('a link to an unknown scene opens the list', async () => {
  await renderWithProviders({ url: '/learn/dialogues/unknown' });
  expect(await screen.findByRole('heading', { name: 'Dialogues' })).toBeOnTheScreen();
});
