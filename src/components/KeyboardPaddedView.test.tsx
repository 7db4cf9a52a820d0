import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { KeyboardPaddedView } from './KeyboardPaddedView';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

async function emitKeyboardEvent(change: 'Show' | 'Hide', screenY: number) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

async function renderWithKeyboard() {
  render(<KeyboardPaddedView>{null}</KeyboardPaddedView>);
  const nativeEvent = { layout: { y: 0, height: WINDOW_HEIGHT } };
  await act(() => screen.root.props.onLayout({ nativeEvent, persist: jest.fn() }));
  await emitKeyboardEvent('Show', WINDOW_HEIGHT - 300);
}

test("is padded by the keyboard's height", async () => {
  await renderWithKeyboard();
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('has no padding after the keyboard hides', async () => {
  await renderWithKeyboard();
  await emitKeyboardEvent('Hide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
