import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { ApiResult, PhotoMode, PhotoReading } from '@/api/translationApi';
import { historyRepository } from '@/storage/history';
import { photoJobRepository } from '@/storage/photoJobs';

import { createDeferred } from '../createDeferred';
import { createFakeAdapters } from '../fakeAdapters';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';
import { SAMPLE_PHOTO_READINGS } from '../samplePhotoReadings';

type PhotoResult = ApiResult<PhotoReading>;

function createResult(mode: PhotoMode, overrides: Partial<PhotoReading> = {}): PhotoResult {
  return { isOk: true, value: { ...SAMPLE_PHOTO_READINGS[mode], ...overrides } };
}

async function takePhoto(photoMode: PhotoMode, result?: PhotoResult | Promise<PhotoResult>) {
  const adapters = await renderWithProviders({ url: '/photo', settings: { photoMode } });
  if (result) adapters.api.readPhoto.mockResolvedValueOnce(result);
  await pressControl('Camera');
  return adapters;
}

describe('a lab report', () => {
  test('acceptance 6: the value 7.2 against 3.5–5.5 is flagged high', async () => {
    await takePhoto('lab');
    expect(screen.getByRole('button', { name: '7.2' })).toHaveTextContent(/↑ High/);
  });

  test('gives an uncertain value no flag, whatever the server says', async () => {
    const [row] = SAMPLE_PHOTO_READINGS.lab.labRows;
    await takePhoto(
      'lab',
      createResult('lab', { labRows: [{ ...row, flag: 'high', isUncertain: true }] }),
    );
    expect(screen.queryByText('↑ High')).toBeNull();
    expect(screen.getByText('Check the photo')).toBeOnTheScreen();
  });

  test('says that it is no medical advice', async () => {
    await takePhoto('lab');
    expect(screen.getByText('Translation aid, not medical advice.')).toBeOnTheScreen();
  });

  test('is copied with names, values, flags and ranges', async () => {
    await takePhoto('lab');
    await pressControl('Copy');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining('Калий — 钾 K 7.2 mmol/L ↑ (3.5–5.5)\n'),
    );
  });

  test('is shown in the chosen Kazakh script', async () => {
    await renderWithProviders({ url: '/photo', settings: { kazakhScript: 'kk-Arab' } });
    await pressControl('Library');
    expect(screen.getByText('گەموگلوبين')).toBeOnTheScreen();
  });
});

describe('a bill', () => {
  test('acceptance 7: 10 and 25.5 without a printed total show the total 35.5', async () => {
    await takePhoto('bill');
    expect(screen.getByText('¥35.50')).toBeOnTheScreen();
  });

  test('warns when the printed total differs from the sum', async () => {
    await takePhoto('bill', createResult('bill', { printedTotal: 40 }));
    expect(screen.getByText('¥40.00')).toBeOnTheScreen();
    expect(screen.getByText(/add up to ¥35.50/)).toBeOnTheScreen();
  });
});

describe('a job', () => {
  test('goes from pending through reading to done', async () => {
    const statuses = new Set<string>();
    const unsubscribe = photoJobRepository.store.subscribe(({ records }) =>
      records.forEach((job) => statuses.add(job.status)),
    );
    await takePhoto('general');
    unsubscribe();
    expect([...statuses]).toEqual(['pending', 'reading', 'done']);
  });

  test('without lines says that it found no text', async () => {
    await takePhoto('general', createResult('general', { lines: [] }));
    expect(screen.getByText('No Chinese text detected.')).toBeOnTheScreen();
  });

  test('that failed can be retried', async () => {
    await takePhoto('general', { isOk: false, failure: 'timeout' });
    await pressControl('Try again');
    expect(screen.getByText('Дәрі алу терезесі')).toBeOnTheScreen();
  });

  test('with too much text offers another photo instead of a retry', async () => {
    await takePhoto('general', { isOk: false, failure: 'tooLarge' });
    expect(screen.getByRole('button', { name: 'Take another photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('that was cancelled ignores its late response', async () => {
    const response = createDeferred<PhotoResult>();
    await takePhoto('general', response.promise);
    await pressControl('Cancel');
    response.resolve(createResult('general'));
    await advanceTime();
    expect(screen.getByText(/stopped before it finished/)).toBeOnTheScreen();
  });

  test('that a restart interrupted is listed as failed', async () => {
    await takePhoto('general', createDeferred<PhotoResult>().promise);
    await relaunchApp({ url: '/photo' });
    expect(screen.getByText('Not read')).toBeOnTheScreen();
  });

  test('is deleted with its image and its History entry', async () => {
    const { files } = await takePhoto('general');
    await pressControl('Delete the photo');
    await pressControl('Delete');
    expect(files.deleteFile).toHaveBeenCalledWith(expect.stringContaining('/photos/'));
    expect(await historyRepository.countStoredRecords()).toBe(0);
  });

  test('starts at launch for an image that Android delivers after stopping the app', async () => {
    const adapters = createFakeAdapters();
    adapters.imagePicker.recoverImage.mockResolvedValue({
      uri: 'file:///cache/late.jpg',
      width: 4,
      height: 3,
    });
    await renderWithProviders({ adapters });
    expect(await screen.findByText('Калий')).toBeOnTheScreen();
  });
});

describe('changing the mode of a result', () => {
  async function changeToBill() {
    await pressControl('Photo type: Lab report');
    await pressControl('Medical bill');
  }

  test('reads the same photo in the new mode', async () => {
    await takePhoto('lab');
    await changeToBill();
    expect(screen.getByText('¥35.50')).toBeOnTheScreen();
  });

  test('keeps the result if the request fails', async () => {
    const { api } = await takePhoto('lab');
    api.readPhoto.mockResolvedValueOnce({ isOk: false, failure: 'offline' });
    await changeToBill();
    expect(screen.getByText('No connection; translation needs internet.')).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByText('↑ High')).toBeOnTheScreen();
  });

  test('ignores a response that arrives after the sheet is closed', async () => {
    const { api } = await takePhoto('lab');
    const response = createDeferred<PhotoResult>();
    api.readPhoto.mockReturnValueOnce(response.promise);
    await changeToBill();
    await pressControl('Close');
    response.resolve(createResult('bill'));
    await advanceTime();
    expect(screen.getByText('↑ High')).toBeOnTheScreen();
  });

  test('updates its History entry, which stays a favourite', async () => {
    await takePhoto('lab');
    await relaunchApp({ url: '/history' });
    await pressControl('Add to favourites');
    const [id] = await photoJobRepository.listStoredIds();
    await relaunchApp({ url: `/photos/${id}` });
    await changeToBill();
    expect([...historyRepository.store.getState().records.values()]).toMatchObject([
      { sourceText: expect.stringContaining('挂号费'), favourite: true },
    ]);
  });
});

describe('in History', () => {
  async function openHistoryWithPhoto() {
    await takePhoto('lab');
    return relaunchApp({ url: '/history' });
  }

  test('a photo opens its table', async () => {
    await openHistoryWithPhoto();
    await pressControl(/калий/i);
    expect(screen.getByText('↑ High')).toBeOnTheScreen();
  });

  test('a deleted photo keeps its image only while the deletion can be undone', async () => {
    const { files } = await openHistoryWithPhoto();
    fireEvent(screen.getByRole('button', { name: /калий/i }), 'accessibilityAction');
    await advanceTime();
    expect(files.deleteFile).not.toHaveBeenCalled();
    await advanceTime(10_000);
    expect(files.deleteFile).toHaveBeenCalledTimes(1);
  });
});

test('denying the camera leaves the library available', async () => {
  const { imagePicker } = await renderWithProviders({ url: '/photo' });
  imagePicker.requestCameraPermission.mockResolvedValue(false);
  await pressControl('Camera');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await pressControl('Library');
  expect(imagePicker.pickImage.mock.calls).toEqual([['library']]);
});
