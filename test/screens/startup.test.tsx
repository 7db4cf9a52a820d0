import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { getSettings } from '@/storage/settings';

import { launchApp, pressControl, relaunchApp, renderWithProviders } from '../renderWithProviders';

test('the language chosen at first launch is not asked for again', async () => {
  await launchApp();
  await pressControl('中文');
  await relaunchApp();
  expect(screen.getByRole('tab', { name: '翻译' })).toBeOnTheScreen();
});

test('a Kazakh reader starts by translating from their script to Chinese', async () => {
  await launchApp();
  await pressControl('قازاقشا');
  expect(getSettings().translateLanguages).toEqual({ source: 'kk-Arab', target: 'zh' });
});

test('unreadable storage shows an error screen from which start-up is retried', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));
  await launchApp();
  await pressControl('Try again');
  expect(screen.getByText('Continue in English')).toBeOnTheScreen();
});

test('an unknown link opens Translate', async () => {
  await renderWithProviders({ url: '/unknown' });
  expect(await screen.findByLabelText('Text to translate')).toBeOnTheScreen();
});
