import type { ApiResult, Translation } from '@/api/translationApi';
import { historyRepository } from '@/storage/history';

import { createDeferred } from '../../../test/createDeferred';
import { createFakeAdapters, RECORDING_URI } from '../../../test/fakeAdapters';
import { AudioSession } from '../audio/audioSession';
import type { FailedTurn, TurnRequest } from './turn';
import { TurnController } from './turnController';

const REQUEST: TurnRequest = { source: 'kk-Cyrl', target: 'zh', mode: 'conversation' };
const LATE_RESPONSE: ApiResult<Translation> = {
  isOk: true,
  value: { text: 'late', pinyin: null, isUnverified: false },
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createController() {
  const adapters = createFakeAdapters();
  const audio = new AudioSession(adapters);
  const controller = new TurnController({ ...adapters, audio });
  const onTranslated = jest.fn();
  controller.setListeners({ onTranslated });

  async function recordTurn(reason: 'finished' | 'cancelled' | 'interrupted' = 'finished') {
    void controller.recordTurn(REQUEST);
    await flushPromises();
    audio.stopRecording(reason);
    await flushPromises();
  }

  function submitSlowText() {
    const response = createDeferred<ApiResult<Translation>>();
    adapters.api.translateText.mockReturnValueOnce(response.promise);
    const submission = controller.submitText(REQUEST, 'slow');
    return () => {
      response.resolve(LATE_RESPONSE);
      return submission.then(flushPromises);
    };
  }

  const getTurns = () => controller.store.getState().turns;
  return { ...adapters, controller, onTranslated, recordTurn, submitSlowText, getTurns };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a spoken turn goes through recording, transcribing and translating to done', async () => {
  const { controller, recordTurn } = createController();
  const statuses = new Set<string>();
  controller.store.subscribe(({ turns }) => statuses.add(turns[0].status));
  await recordTurn();
  expect([...statuses]).toEqual(['recording', 'transcribing', 'translating', 'done']);
});

describe('from recording', () => {
  test('cancelling removes the turn', async () => {
    const { recordTurn, getTurns } = createController();
    await recordTurn('cancelled');
    expect(getTurns()).toEqual([]);
  });

  test('an interruption fails the turn', async () => {
    const { recordTurn, getTurns } = createController();
    await recordTurn('interrupted');
    expect(getTurns()).toMatchObject([{ status: 'failed', failure: 'interrupted' }]);
  });

  test('a second microphone adds no turn', () => {
    const { controller, getTurns } = createController();
    void controller.recordTurn(REQUEST);
    void controller.recordTurn({ ...REQUEST, source: 'zh', target: 'kk-Cyrl' });
    expect(getTurns()).toMatchObject([{ source: 'kk-Cyrl' }]);
  });
});

describe('from transcribing', () => {
  test('a transcript ends the need for the recording, which is deleted', async () => {
    const { files, recordTurn } = createController();
    await recordTurn();
    expect(files.deleteFile.mock.calls).toEqual([[RECORDING_URI]]);
  });

  test('an empty transcript fails as nothing heard', async () => {
    const { api, recordTurn, getTurns } = createController();
    api.transcribeSpeech.mockResolvedValueOnce({ isOk: true, value: { text: '' } });
    await recordTurn();
    expect(getTurns()).toMatchObject([{ failure: 'nothingHeard' }]);
  });

  test.each([
    ['offline', 'offline'],
    ['busy', 'busy'],
    ['timeout', 'transcriptionTimeout'],
    ['failed', 'transcriptionFailed'],
  ] as const)('the API failure %s fails as %s', async (failure, expectedFailure) => {
    const { api, recordTurn, getTurns } = createController();
    api.transcribeSpeech.mockResolvedValueOnce({ isOk: false, failure });
    await recordTurn();
    expect(getTurns()).toMatchObject([{ failure: expectedFailure, recordingUri: RECORDING_URI }]);
  });
});

describe('from translating', () => {
  test('a failure keeps the text', async () => {
    const { controller, getTurns } = createController();
    await controller.submitText(REQUEST, 'FAIL');
    expect(getTurns()).toMatchObject([{ failure: 'translationFailed', sourceText: 'FAIL' }]);
  });

  test('a late response completes its own turn and leaves the newer one last', async () => {
    const { controller, submitSlowText, getTurns } = createController();
    const deliverResponse = submitSlowText();
    await controller.submitText(REQUEST, 'abc');
    await deliverResponse();
    expect(getTurns()).toMatchObject([
      { translation: { text: 'late' } },
      { translation: { text: 'cba' } },
    ]);
  });

  test('a late response is not announced', async () => {
    const { controller, submitSlowText, onTranslated } = createController();
    const deliverResponse = submitSlowText();
    await controller.submitText(REQUEST, 'abc');
    await deliverResponse();
    expect(onTranslated.mock.calls).toMatchObject([[{ sourceText: 'abc' }]]);
  });

  test('a correction supersedes the request in flight', async () => {
    const { controller, submitSlowText, getTurns } = createController();
    const deliverResponse = submitSlowText();
    await controller.correctTurn(getTurns()[0], 'abc');
    await deliverResponse();
    expect(getTurns()).toMatchObject([{ translation: { text: 'cba' } }]);
  });

  test('the response to a removed turn is not saved', async () => {
    const { controller, submitSlowText } = createController();
    const deliverResponse = submitSlowText();
    controller.removeAllTurns();
    await deliverResponse();
    expect(await historyRepository.countStoredRecords()).toBe(0);
  });
});

describe('from failed', () => {
  async function createFailedRecording() {
    const context = createController();
    context.api.transcribeSpeech.mockResolvedValueOnce({ isOk: false, failure: 'timeout' });
    await context.recordTurn();
    return { ...context, failedTurn: context.getTurns()[0] as FailedTurn };
  }

  test('a retry uploads the same recording', async () => {
    const { controller, files, failedTurn, getTurns } = await createFailedRecording();
    expect(files.deleteFile).not.toHaveBeenCalled();
    await controller.retryTurn(failedTurn);
    expect(getTurns()).toMatchObject([{ id: failedTurn.id, status: 'done' }]);
  });

  test('a retry after the transcript repeats only the translation', async () => {
    const { controller, api, recordTurn, getTurns } = createController();
    api.translateText.mockResolvedValueOnce({ isOk: false, failure: 'busy' });
    await recordTurn();
    await controller.retryTurn(getTurns()[0] as FailedTurn);
    expect(getTurns()).toMatchObject([{ status: 'done' }]);
    expect(api.transcribeSpeech).toHaveBeenCalledTimes(1);
  });

  test('a new turn replaces the failed one and its recording', async () => {
    const { controller, files, getTurns } = await createFailedRecording();
    await controller.submitText(REQUEST, 'abc');
    expect(getTurns()).toMatchObject([{ sourceText: 'abc' }]);
    expect(files.deleteFile).toHaveBeenCalledWith(RECORDING_URI);
  });
});

describe('from done', () => {
  test('a correction replaces the History entry', async () => {
    const { controller, recordTurn, getTurns } = createController();
    await recordTurn();
    await controller.correctTurn(getTurns()[0], 'abc');
    const entries = [...historyRepository.store.getState().records.values()];
    expect(entries).toMatchObject([{ sourceText: 'abc', resultText: 'cba' }]);
  });

  test('only the back-translation is a background request', async () => {
    const { controller, api } = createController();
    await controller.submitText(REQUEST, 'abc');
    const flags = api.translateText.mock.calls.map(([body]) => body.isBackground);
    expect(flags).toEqual([undefined, true]);
  });

  test('a failed back-translation leaves the turn done', async () => {
    const { controller, getTurns } = createController();
    await controller.submitText(REQUEST, 'LIAF');
    expect(getTurns()).toMatchObject([{ status: 'done', translation: { text: 'FAIL' } }]);
  });
});
