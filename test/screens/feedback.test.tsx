import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

async function sendFeedback({ isOnline }: { isOnline: boolean }) {
  const adapters = await renderWithProviders({ url: '/feedback' });
  adapters.network.isOnline.mockResolvedValue(isOnline);
  fireEvent.changeText(screen.getByLabelText('Your message'), ' Рақмет! ');
  await pressControl('Send');
  return adapters;
}

test('a message needs no contact', async () => {
  const { api } = await sendFeedback({ isOnline: true });
  expect(api.sendFeedback.mock.calls[0][0]).toMatchObject({ text: 'Рақмет!', contact: null });
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a message written offline is sent when the connection returns', async () => {
  const { network } = await sendFeedback({ isOnline: false });
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  network.isOnline.mockResolvedValue(true);
  await act(async () => network.subscribeToReconnection.mock.calls[0][0]());
  await advanceTime();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a queued message is retried at launch under the same id', async () => {
  const { api: firstApi } = await sendFeedback({ isOnline: false });
  const { api } = await relaunchApp();
  expect(api.sendFeedback.mock.calls[0][0]).toEqual(firstApi.sendFeedback.mock.calls[0][0]);
});

test('a sent message is not sent again', async () => {
  await sendFeedback({ isOnline: true });
  const { api } = await relaunchApp();
  expect(api.sendFeedback).not.toHaveBeenCalled();
});

test('a message over 1,000 characters cannot be sent', async () => {
  await renderWithProviders({ url: '/feedback' });
  fireEvent.changeText(screen.getByLabelText('Your message'), 'а'.repeat(1001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an unsent message is still there after going back', async () => {
  await renderWithProviders({ url: '/help' });
  await pressControl('Write to us');
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Рақмет');
  await pressControl('Back');
  await pressControl('Write to us');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Рақмет');
});
