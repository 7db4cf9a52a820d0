import { convertFenToYuan } from '@tildes/domain/bill/amount';
import { computeBillTotal } from '@tildes/domain/bill/billTotal';
import { computeLabFlag } from '@tildes/domain/lab/labFlag';
import { localizeKazakh } from '@tildes/domain/script/regionalTerms';
import { randomUUID } from 'expo-crypto';

import type { PhotoMode, PhotoReading, TranslationApi } from '@/api/translationApi';
import { getErasureSignal } from '@/storage/erasure';
import { historyRepository, saveToHistory, type SavedTranslation } from '@/storage/history';
import { photoJobRepository, type PhotoJob } from '@/storage/photoJobs';
import { getSettings, selectKazakhScript } from '@/storage/settings';

import type { FileStore } from './fileStore';
import { playHaptic } from './haptics';
import type { PickedImage } from './imagePicker';

const MAX_HISTORY_SUMMARY_LENGTH = 1000;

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

function joinSummary(texts: string[]): string {
  return Array.from(texts.join(' · ')).slice(0, MAX_HISTORY_SUMMARY_LENGTH).join('');
}

/** History lists a table by the names of its rows, and any other photo by its lines. */
function summarizeForHistory(job: PhotoJob): SavedTranslation {
  const rowNames = [
    ...job.labRows.map(({ item, kk }) => ({ src: item, kk, isUnverified: false })),
    ...job.billRows.map(({ name, kk }) => ({ src: name, kk, isUnverified: false })),
  ];
  const lines = rowNames.length > 0 ? rowNames : job.lines;
  const script = selectKazakhScript(getSettings());
  return {
    id: job.id,
    mode: 'photo',
    sourceLang: 'zh',
    targetLang: script,
    sourceText: joinSummary(lines.map((line) => line.src)),
    resultText: localizeKazakh(joinSummary(lines.map((line) => line.kk)), script),
    pinyin: null,
    isUnverified: lines.some((line) => line.isUnverified),
  };
}

/** Takes a pending or failed job through reading to done or failed. It outlives any screen. */
export async function runPhotoJob(
  api: TranslationApi,
  files: FileStore,
  job: PhotoJob,
): Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const erasureSignal = getErasureSignal();
  abortControllersByJobId.set(job.id, abortController);
  void photoJobRepository.saveRecord({ ...job, status: 'reading', error: null });

  const response = await api.readPhoto(files.resolvePhotoUri(job.imageUri), job.photoMode, signal);
  if (signal.aborted || erasureSignal.aborted) return;
  abortControllersByJobId.delete(job.id);
  playHaptic(response.isOk ? 'success' : 'error');

  const finishedJob: PhotoJob = response.isOk
    ? { ...job, ...recomputeFlagsAndTotal(response.value), status: 'done', error: null }
    : { ...job, status: 'failed', error: response.failure };
  void photoJobRepository.saveRecord(finishedJob);
  if (finishedJob.lines.length > 0) await saveToHistory(summarizeForHistory(finishedJob));
}

function abortPhotoJob(id: string): void {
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
