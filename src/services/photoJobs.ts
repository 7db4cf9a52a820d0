import { convertFenToYuan } from '@tildes/domain/bill/amount';
import { computeBillTotal } from '@tildes/domain/bill/billTotal';
import { computeLabFlag } from '@tildes/domain/lab/labFlag';
import { randomUUID } from 'expo-crypto';

import type {
  ApiFailure,
  ApiResult,
  PhotoMode,
  PhotoReading,
  TranslationApi,
} from '@/api/translationApi';
import { getErasureSignal } from '@/storage/erasure';
import { historyRepository, saveToHistory } from '@/storage/history';
import { photoJobRepository, type PhotoJob } from '@/storage/photoJobs';

import type { FileStore } from './fileStore';
import { playHaptic } from './haptics';
import type { PickedImage } from './imagePicker';
import { summarizePhotoJob } from './summarizePhotoJob';

const abortControllersByJobId = new Map<string, AbortController>();

/** Stores `image` and a pending job for it. */
export function createPhotoJob(
  files: FileStore,
  image: PickedImage,
  photoMode: PhotoMode,
): PhotoJob {
  const id = randomUUID();
  const job: PhotoJob = {
    id,
    createdAt: new Date().toISOString(),
    photoMode,
    imageUri: files.storePhoto(image.uri, id),
    aspectRatio: image.width / image.height,
    status: 'pending',
    error: null,
    lines: [],
    labRows: [],
    billRows: [],
    total: null,
    printedTotal: null,
    isTotalUncertain: false,
  };
  void photoJobRepository.saveRecord(job);
  return job;
}

function recomputeFlagsAndTotal(reading: PhotoReading): PhotoReading {
  const { totalFen } = computeBillTotal(reading.billRows, reading.printedTotal);
  return {
    ...reading,
    labRows: reading.labRows.map((row) => ({ ...row, flag: computeLabFlag(row) })),
    total: totalFen === null ? null : convertFenToYuan(totalFen),
  };
}

/** Resolves to null if the request is aborted. */
async function requestReading(
  api: TranslationApi,
  files: FileStore,
  job: PhotoJob,
): Promise<ApiResult<PhotoReading> | null> {
  abortPhotoJob(job.id);
  const abortController = new AbortController();
  const { signal } = abortController;
  const erasureSignal = getErasureSignal();
  const abortUpload = (): void => abortPhotoJob(job.id);
  erasureSignal.addEventListener('abort', abortUpload);
  abortControllersByJobId.set(job.id, abortController);

  const response = await api.readPhoto(files.resolvePhotoUri(job.imageUri), job.photoMode, signal);
  erasureSignal.removeEventListener('abort', abortUpload);
  if (signal.aborted || erasureSignal.aborted) return null;
  abortControllersByJobId.delete(job.id);
  playHaptic(response.isOk ? 'success' : 'error');
  return response;
}

async function saveReading(job: PhotoJob, reading: PhotoReading): Promise<void> {
  const finishedJob: PhotoJob = {
    ...job,
    ...recomputeFlagsAndTotal(reading),
    status: 'done',
    error: null,
  };
  void photoJobRepository.saveRecord(finishedJob);
  if (finishedJob.lines.length > 0) await saveToHistory(summarizePhotoJob(finishedJob));
}

/** Takes a pending or failed job through reading to done or failed. It outlives any screen. */
export async function runPhotoJob(
  api: TranslationApi,
  files: FileStore,
  job: PhotoJob,
): Promise<void> {
  void photoJobRepository.saveRecord({ ...job, status: 'reading', error: null });
  const response = await requestReading(api, files, job);
  if (response === null) return;
  if (response.isOk) await saveReading(job, response.value);
  else void photoJobRepository.saveRecord({ ...job, status: 'failed', error: response.failure });
}

/** Reads a finished job's image again in `photoMode`. Unless that succeeds, the job is unchanged. */
export async function changePhotoMode(
  api: TranslationApi,
  files: FileStore,
  job: PhotoJob,
  photoMode: PhotoMode,
): Promise<ApiFailure | 'done' | 'aborted'> {
  const changedJob = { ...job, photoMode };
  // `saveToHistory` keeps the date and the favourite mark only of an entry that is loaded.
  const [response] = await Promise.all([
    requestReading(api, files, changedJob),
    historyRepository.loadRecords(),
  ]);
  if (response === null) return 'aborted';
  if (!response.isOk) return response.failure;
  await saveReading(changedJob, response.value);
  return 'done';
}

export function abortPhotoJob(id: string): void {
  abortControllersByJobId.get(id)?.abort();
  abortControllersByJobId.delete(id);
}

/** The job keeps its image, so that it can be retried. */
export function cancelPhotoJob(job: PhotoJob): void {
  abortPhotoJob(job.id);
  void photoJobRepository.saveRecord({ ...job, status: 'failed', error: 'interrupted' });
}

/** Deletes a job with its image and its History entry. */
export async function deletePhotoJob(files: FileStore, id: string): Promise<void> {
  abortPhotoJob(id);
  await photoJobRepository.loadRecords();
  const job = photoJobRepository.store.getState().records.get(id);
  if (job && (await photoJobRepository.deleteRecord(id))) {
    files.deleteFile(files.resolvePhotoUri(job.imageUri));
    await historyRepository.deleteRecord(id);
  }
}

export async function deleteAllPhotoJobs(files: FileStore): Promise<void> {
  [...abortControllersByJobId.keys()].forEach(abortPhotoJob);
  if (await photoJobRepository.deleteAllRecords()) files.deleteAllPhotos();
}

/** Deletes images without a job, which a refused write or a restored iOS backup leaves. */
export async function deleteOrphanedPhotos(files: FileStore): Promise<void> {
  const storedIds = await photoJobRepository.listStoredIds();
  files.deletePhotosExcept([...storedIds, ...photoJobRepository.store.getState().records.keys()]);
}
