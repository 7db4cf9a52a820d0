import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { savePin } from '@/screens/account/pinLock';
import { resetStores } from '@/storage/erasure';
import { getSettings, updateSettings } from '@/storage/settings';

import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

const PIN = '13572468';

const getDigitKey = () => screen.getByRole('button', { name: '1' });

async function enterPin(pin: string, repeatCount = 1) {
  for (let attempt = 0; attempt < repeatCount; attempt++) {
    for (const digit of pin) fireEvent.press(screen.getByText(digit));
    await pressControl('Confirm');
  }
}

async function launchLocked(url = '/') {
  await updateSettings({ uiLang: 'en' });
  await savePin(PIN);
  resetStores();
  return launchApp({ url });
}

test('acceptance 8: after a relaunch, five wrong PINs lock the input for 60 s', async () => {
  await renderWithProviders({ url: '/pin' });
  await pressControl('Set a PIN');
  await enterPin('1234', 2);
  await relaunchApp();

  await enterPin('0000', 5);
  expect(screen.getByText('Too many tries. Wait 60 s.')).toBeOnTheScreen();
  await advanceTime(59_000);
  expect(getDigitKey()).toBeDisabled();
  await advanceTime(1250);
  expect(getDigitKey()).toBeEnabled();
});

test('the right PIN leads to Translate', async () => {
  await launchLocked();
  await enterPin(PIN);
  expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
});

test('a screen reader announces the last wrong PIN, and then the lockout once', async () => {
  await launchLocked();
  await enterPin('0000', 5);
  await advanceTime(3000);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.slice(-2)).toEqual([
    ['Wrong PIN. 1 try left.'],
    ['Too many tries. Wait 60 s.'],
  ]);
});

test('a link does not pass the lock', async () => {
  await launchLocked('/history');
  expect(screen.queryByText('History', { includeHiddenElements: true })).toBeNull();
});

test('a restart does not end a lockout', async () => {
  await launchLocked();
  await enterPin('0000', 5);
  await relaunchApp();
  expect(getDigitKey()).toBeDisabled();
});

test('a restart does not restore the tries', async () => {
  await launchLocked();
  await enterPin('0000', 4);
  await relaunchApp();
  expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
});

test('setting the clock back does not lengthen a lockout', async () => {
  await launchLocked();
  await enterPin('0000', 5);
  jest.setSystemTime(Date.now() - 86_400_000);
  await advanceTime(250);
  await advanceTime(61_000);
  expect(getDigitKey()).toBeEnabled();
});

test('the PIN itself is not stored', async () => {
  await savePin(PIN);
  expect(await AsyncStorage.getItem('settings')).not.toContain(PIN);
});

test('the same PIN is hashed with a new salt each time', async () => {
  const getDigest = () => getSettings().pinHash?.split(':')[1];
  await savePin(PIN);
  const firstDigest = getDigest();
  await savePin(PIN);
  expect(getDigest()).not.toBe(firstDigest);
});

test('a new PIN that is repeated wrongly is not set', async () => {
  await renderWithProviders({ url: '/pin' });
  await pressControl('Set a PIN');
  await enterPin('1234');
  await enterPin('1235');
  expect(screen.getByText(/two PINs differ/)).toBeOnTheScreen();
  expect(getSettings().pinHash).toBeNull();
});

test('the current PIN removes the lock', async () => {
  await savePin(PIN);
  await renderWithProviders({ url: '/pin' });
  await pressControl('Remove the PIN');
  await enterPin(PIN);
  expect(getSettings().pinHash).toBeNull();
});

test('changing the PIN is under the same attempt limit', async () => {
  await savePin(PIN);
  await renderWithProviders({ url: '/pin' });
  await pressControl('Change the PIN');
  await enterPin('0000', 5);
  expect(getDigitKey()).toBeDisabled();
});

test('a forgotten PIN is removed by erasing everything', async () => {
  await launchLocked();
  await pressControl('Forgot your PIN?');
  fireEvent.changeText(screen.getByLabelText('Type “delete” to confirm'), 'delete');
  await pressControl('Erase everything');
  expect(screen.getByText('Continue in English')).toBeOnTheScreen();
});
