import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { ApiResult, PhotoReading } from '@/api/translationApi';
import { savePin } from '@/screens/account/pinLock';
import { getSettings, type Settings } from '@/storage/settings';

import { createDeferred } from '../createDeferred';
import { CHINESE_VOICE } from '../fakeAdapters';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';
import { SAMPLE_PHOTO_READINGS } from '../samplePhotoReadings';
import { storeFirstFormatFixture } from '../storage/storeFirstFormatFixture';

async function deleteAccount(confirmation = 'delete') {
  await pressControl('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type “delete” to confirm'), confirmation);
  await pressControl('Erase everything');
}

test('acceptance 10: switching to Cyrillic Kazakh changes the menus at once', async () => {
  await renderWithProviders({ url: '/settings' });
  await pressControl('Interface language');
  await pressControl('Қазақша');
  expect(screen.getByRole('tab', { name: 'Аударма' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/[a-z]{4}/)).toEqual([]);
});

describe('switching to a Kazakh interface', () => {
  async function switchToArabicScript(settings: Partial<Settings>) {
    await renderWithProviders({ url: '/settings', settings });
    await pressControl('Interface language');
    await pressControl('قازاقشا');
  }

  test('sets its script in Translate and Conversation', async () => {
    await switchToArabicScript({ translateLanguages: { source: 'ru', target: 'kk-Cyrl' } });
    expect(getSettings()).toMatchObject({
      translateLanguages: { source: 'ru', target: 'kk-Arab' },
      conversationLanguages: { source: 'kk-Arab', target: 'zh' },
    });
  });

  test.each([
    { source: 'kk-Cyrl', target: 'kk-Arab' },
    { source: 'en', target: 'zh' },
  ] as const)('keeps the pair from $source to $target', async (translateLanguages) => {
    await switchToArabicScript({ translateLanguages });
    expect(getSettings().translateLanguages).toEqual(translateLanguages);
  });
});

test('the font size applies at once', async () => {
  await renderWithProviders({ url: '/settings' });
  await pressControl('XL');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ fontSize: 35 });
});

test('a changed setting survives a restart', async () => {
  await renderWithProviders({ url: '/settings' });
  await pressControl('Eye-comfort mode');
  await relaunchApp({ url: '/settings' });
  expect(screen.getByRole('switch', { name: 'Eye-comfort mode' })).toBeChecked();
});

test('choosing a voice plays a sample in it', async () => {
  const { synthesizer } = await renderWithProviders({ url: '/voices' });
  await pressControl(CHINESE_VOICE.name);
  expect(getSettings().voiceId).toEqual({ zh: CHINESE_VOICE.id });
  expect(synthesizer.speakText.mock.calls[0][0].voice).toBe(CHINESE_VOICE);
});

describe('deleting the account', () => {
  test('acceptance 11: clears History, progress and the PIN, and no lock follows', async () => {
    await storeFirstFormatFixture();
    await savePin('1234');
    await renderWithProviders({ url: '/settings' });
    await deleteAccount();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    await relaunchApp();
    expect(screen.getByText('Continue in English')).toBeOnTheScreen();
  });

  test('does nothing without the confirmation word', async () => {
    await renderWithProviders({ url: '/settings' });
    await deleteAccount('yes');
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
  });

  test('accepts the word as a keyboard completes it', async () => {
    await renderWithProviders({ url: '/settings' });
    await deleteAccount('Delete ');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('starts again on Translate', async () => {
    await renderWithProviders();
    await pressControl('Settings');
    await deleteAccount();
    await pressControl('English');
    expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
  });

  async function deleteAccountDuringUpload() {
    const { api } = await renderWithProviders({ url: '/photo' });
    const response = createDeferred<ApiResult<PhotoReading>>();
    api.readPhoto.mockReturnValue(response.promise);
    await pressControl('Camera');
    await pressControl('Back');
    await pressControl('Settings');
    await deleteAccount();
    return { response, signal: api.readPhoto.mock.calls[0][2] };
  }

  test('aborts the upload of a photo', async () => {
    expect((await deleteAccountDuringUpload()).signal.aborted).toBe(true);
  });

  test('leaves nothing for a request in flight to write back', async () => {
    const { response } = await deleteAccountDuringUpload();
    response.resolve({ isOk: true, value: SAMPLE_PHOTO_READINGS.lab });
    await advanceTime();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
