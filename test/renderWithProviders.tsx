import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesProvider } from '@/services/ServicesProvider';
import { resetStores } from '@/storage/erasure';
import { updateSettings, type Settings } from '@/storage/settings';

import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';

interface LaunchOptions {
  url?: string;
  adapters?: FakeAdapters;
}

/** Advances the fake clock, which `renderRouter` installs, and lets pending promises settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on whatever is stored. */
export async function launchApp({
  url = '/',
  adapters = createFakeAdapters(),
}: LaunchOptions = {}) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider adapters={adapters}>{children}</ServicesProvider>
  );
  renderRouter('./app', { initialUrl: url, wrapper });
  await advanceTime();
  return adapters;
}

/** Starts the whole app after its first launch, in English unless `settings` say otherwise. */
export async function renderWithProviders(
  options: LaunchOptions & { settings?: Partial<Settings> } = {},
) {
  await updateSettings({ uiLang: 'en', ...options.settings });
  return launchApp(options);
}

/** Quits the running app and starts it again, so that only stored data remains. */
export async function relaunchApp(options?: LaunchOptions) {
  await advanceTime();
  screen.unmount();
  resetStores();
  return launchApp(options);
}

/** Presses the control with this accessible name, inside `scope` if one is given. */
export async function pressControl(
  name: string | RegExp,
  scope: Pick<typeof screen, 'findByRole'> = screen,
) {
  fireEvent.press(await scope.findByRole(/^(button|radio|switch|tab)$/, { name }));
  await advanceTime();
}

export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
