import { convertYuanToFen, formatFen } from '@tildes/domain/bill/amount';
import type { KazakhLanguage } from '@tildes/domain/languages';
import { localizeKazakh } from '@tildes/domain/script/regionalTerms';

import type { BillRow, LabRow, PhotoLine } from '@/storage/photoJobs';

export type ResultItem = LabRow | BillRow | PhotoLine;

const FLAG_ARROWS = { high: '↑', low: '↓', normal: '' };

export function formatYuan(yuan: number): string {
  return `¥${formatFen(convertYuanToFen(yuan))}`;
}

/** The server's Kazakh is Cyrillic, and its glossary terms are in lower case. */
export function formatKazakh(cyrillicText: string, script: KazakhLanguage): string {
  return localizeKazakh(
    cyrillicText.replace(/^\p{Script=Cyrillic}/u, (letter) => letter.toUpperCase()),
    script,
  );
}

export function isLowConfidence(item: ResultItem): boolean {
  return 'src' in item ? item.isUnverified : item.isUncertain;
}

function listPrintedFields(item: ResultItem): (string | null)[] {
  if ('src' in item) return [item.src];
  if ('amount' in item)
    return [item.name, item.qty === null ? null : `× ${item.qty}`, formatYuan(item.amount)];
  return [
    item.item,
    item.value,
    item.unit,
    item.flag && FLAG_ARROWS[item.flag],
    item.range && `(${item.range})`,
  ];
}

/** One line for the clipboard. A doubtful reading keeps a mark there too. */
export function formatItemAsText(item: ResultItem, script: KazakhLanguage): string {
  const printedText = listPrintedFields(item).filter(Boolean).join(' ');
  return `${formatKazakh(item.kk, script)} — ${printedText}${isLowConfidence(item) ? ' (?)' : ''}`;
}
