import { LAB_FLAGS } from '@tildes/domain/lab/labFlag';
import { z } from 'zod';

import { createRecordRepository } from './recordRepository';
import { PHOTO_MODES } from './settings';

/** A dense page takes about 100 kB, so the jobs fit beside a full History. */
export const MAX_PHOTO_JOBS = 1000;

/** Fractions of the image, from its top left corner. */
const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const lineSchema = z.object({
  src: z.string(),
  kk: z.string(),
  isUnverified: z.boolean(),
  box: boxSchema,
});

const rowSchema = z.object({
  kk: z.string(),
  isMachineTranslated: z.boolean(),
  isUncertain: z.boolean(),
  box: boxSchema,
});

const labRowSchema = rowSchema.extend({
  item: z.string(),
  value: z.string(),
  unit: z.string(),
  range: z.string(),
  flag: z.enum(LAB_FLAGS).nullable(),
  valueKk: z.string().nullable(),
  rangeKk: z.string().nullable(),
});

const billRowSchema = rowSchema.extend({
  name: z.string(),
  qty: z.number().nullable(),
  amount: z.number(),
});

const photoJobSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  photoMode: z.enum(PHOTO_MODES),
  /** Resolved by `FileStore.resolvePhotoUri`. */
  imageUri: z.string(),
  /** Width divided by height. */
  aspectRatio: z.number(),
  status: z.enum(['pending', 'reading', 'done', 'failed']),
  error: z.enum(['offline', 'timeout', 'busy', 'tooLarge', 'failed', 'interrupted']).nullable(),
  lines: z.array(lineSchema),
  labRows: z.array(labRowSchema),
  billRows: z.array(billRowSchema),
  total: z.number().nullable(),
  printedTotal: z.number().nullable(),
  isTotalUncertain: z.boolean(),
});

export type PhotoJob = z.infer<typeof photoJobSchema>;
export type PhotoBox = z.infer<typeof boxSchema>;
export type PhotoLine = z.infer<typeof lineSchema>;
export type LabRow = z.infer<typeof labRowSchema>;
export type BillRow = z.infer<typeof billRowSchema>;

export function isRunning({ status }: PhotoJob): boolean {
  return status === 'pending' || status === 'reading';
}

/** The server would refuse an image with too much text again. */
export function canRetryJob({ status, error }: PhotoJob): boolean {
  return status === 'failed' && error !== 'tooLarge';
}

/** Jobs are read from storage only once, so one that is stored as running was cut off by a restart. */
function failIfRunning(job: PhotoJob): PhotoJob {
  return isRunning(job) ? { ...job, status: 'failed', error: 'interrupted' } : job;
}

/** A finished job also has a History entry, with the same id. */
export const photoJobRepository = createRecordRepository(
  'photoJobs',
  { schema: photoJobSchema.transform(failIfRunning) },
  (job) => job.id,
);
