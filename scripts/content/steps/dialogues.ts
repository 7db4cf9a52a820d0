import { localizeKazakh } from '@tildes/domain/script/regionalTerms';
import { createPinyin } from '../../../server/src/translation/pinyin/createPinyin';
import { readTable, writeJsonArray } from '../files';
import type { ParallelText } from '../sourceTables';

export function readDialogueRows(): (ParallelText & { scene: string; speaker: string })[] {
  return readTable('dialogues.tsv');
}

export function buildDialogues(): void {
  const rows = readDialogueRows();
  const dialogues = [...new Set(rows.map((row) => row.scene))].map((scene) => ({
    id: scene,
    scene,
    lines: rows
      .filter((row) => row.scene === scene)
      .map(({ speaker, kk, zh, en }) => ({
        speaker,
        kk: { kkCyrl: kk, kkArab: localizeKazakh(kk, 'kk-Arab') },
        zh,
        pinyin: createPinyin(zh),
        en,
      })),
  }));
  writeJsonArray('src/content/generated/dialogues.json', dialogues);
}
