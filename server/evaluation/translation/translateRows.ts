import type { Language, SpokenLanguage } from '@tildes/domain/languages';
import type { ApiClient } from '../../dev/apiClient';
import type { TranslatedText } from '../../src/translation/translationService';

interface SourceRow {
  source_language: SpokenLanguage;
  target_language: SpokenLanguage;
  source: string;
}

function getWrittenLanguage(language: SpokenLanguage): Language {
  return language === 'kk' ? 'kk-Cyrl' : language;
}

/** Sends one request for each row, in sequence. */
export async function translateRows<Row extends SourceRow>(
  client: ApiClient,
  rows: Row[],
): Promise<(Row & TranslatedText)[]> {
  const results = [];
  for (const row of rows) {
    const { text, isUnverified } = await client.translate({
      source: getWrittenLanguage(row.source_language),
      target: getWrittenLanguage(row.target_language),
      text: row.source,
    });
    results.push({ ...row, text, isUnverified });
  }
  return results;
}
