import { localizeKazakh } from '@tildes/domain/script/regionalTerms';

import type { SavedTranslation } from '@/storage/history';
import type { PhotoJob } from '@/storage/photoJobs';
import { getSettings, selectKazakhScript } from '@/storage/settings';

const MAX_SUMMARY_LENGTH = 1000;

function joinSummary(texts: string[]): string {
  return Array.from(texts.join(' · ')).slice(0, MAX_SUMMARY_LENGTH).join('');
}

/** History lists a table by the names of its rows, and any other photo by its lines. */
export function summarizePhotoJob(job: PhotoJob): SavedTranslation {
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
