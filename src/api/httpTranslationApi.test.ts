import axios, { AxiosError, type AxiosResponse } from 'axios';

import { createFakeAdapters } from '../../test/fakeAdapters';
import { createHttpTranslationApi } from './httpTranslationApi';

const transport = jest.fn();
axios.defaults.adapter = transport;

function translateText(isOnline = true) {
  const { network, files } = createFakeAdapters();
  network.isOnline.mockResolvedValue(isOnline);
  return createHttpTranslationApi('https://localhost', network, files).translateText(
    { source: 'zh', target: 'kk-Cyrl', text: '你好', wantPinyin: false },
    new AbortController().signal,
  );
}

test('returns the response body', async () => {
  transport.mockResolvedValue({ status: 200, data: '{"text":"Сәлем"}' });
  expect(await translateText()).toEqual({ isOk: true, value: { text: 'Сәлем' } });
});

test('reports a failure without a connection as offline', async () => {
  transport.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  expect(await translateText(false)).toEqual({ isOk: false, failure: 'offline' });
});

test('uses a connection that the device wrongly reports as absent', async () => {
  transport.mockResolvedValue({ status: 200, data: '{"text":"Сәлем"}' });
  expect(await translateText(false)).toMatchObject({ isOk: true });
});

test.each([
  [100, 'failed'],
  [20_000, 'timeout'],
])('reports a network error after %i ms as %s', async (elapsedMs, failure) => {
  jest.useFakeTimers();
  transport.mockImplementation(async (config) => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  expect(await translateText()).toEqual({ isOk: false, failure });
});

test.each([
  [413, 'tooLarge'],
  [429, 'busy'],
  [503, 'busy'],
  [504, 'timeout'],
  [400, 'failed'],
  [500, 'failed'],
])('reports status %i as %s', async (status, failure) => {
  const response = { status } as AxiosResponse;
  transport.mockRejectedValue(new AxiosError('refused', undefined, undefined, undefined, response));
  expect(await translateText()).toEqual({ isOk: false, failure });
});

test('reports a request that ran out of time as a timeout', async () => {
  transport.mockRejectedValue(new AxiosError('timeout', AxiosError.ECONNABORTED));
  expect(await translateText()).toEqual({ isOk: false, failure: 'timeout' });
});

test('reports the page of a captive portal as a failure', async () => {
  transport.mockResolvedValue({ status: 200, data: '<html>Sign in</html>' });
  expect(await translateText()).toEqual({ isOk: false, failure: 'failed' });
});
