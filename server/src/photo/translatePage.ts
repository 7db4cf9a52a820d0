import { convertFenToYuan } from '@tildes/domain/bill/amount';
import { computeBillTotal } from '@tildes/domain/bill/billTotal';
import type { TranslatedText, TranslationService } from '../translation/translationService';
import { getPhotoBox, type TextSpan } from './layout/textSpan';
import type { Phrase } from './names/translateName';
import type { ParsedPage } from './parsePage';
import type { LabRow, PhotoResponse } from './photoSchema';

/** Sends the phrases that the glossary lacks to the model in one batch, and builds the response. */
export async function translatePage(
  page: ParsedPage,
  service: TranslationService,
  signal: AbortSignal,
): Promise<PhotoResponse> {
  const unknownPhrases = page.lines
    .flatMap(({ phrases }) => phrases)
    .filter(({ kk }) => kk === null);
  const texts = [...new Set(unknownPhrases.map(({ text }) => text))];
  const translations = await service.translateTexts(
    { source: 'zh', target: 'kk-Cyrl', texts },
    signal,
  );
  const resolvePhrase = ({ text, kk }: Phrase): TranslatedText =>
    kk === null ? translations[texts.indexOf(text)] : { text: kk, isUnverified: false };
  const describeRow = (
    name: Phrase,
    span: TextSpan,
  ): Pick<LabRow, 'kk' | 'isMachineTranslated' | 'box'> => ({
    kk: resolvePhrase(name).text,
    isMachineTranslated: name.kk === null,
    box: getPhotoBox(span),
  });
  const { totalFen } = computeBillTotal(page.billRows, page.printedTotal);

  return {
    lines: page.lines.map(({ src, phrases, isUncertain, span }) => {
      const parts = phrases.map(resolvePhrase);
      return {
        src,
        kk: parts
          .map(({ text }) => text)
          .join(' ')
          .replaceAll(' :', ':'),
        isUnverified: isUncertain || parts.some(({ isUnverified }) => isUnverified),
        box: getPhotoBox(span),
      };
    }),
    labRows: page.labRows.map(({ name, span, ...row }) => ({
      item: name.text,
      ...row,
      ...describeRow(name, span),
    })),
    billRows: page.billRows.map(({ name, span, ...row }) => ({
      name: name.text,
      ...row,
      ...describeRow(name, span),
    })),
    total: totalFen === null ? null : convertFenToYuan(totalFen),
    printedTotal: page.printedTotal,
    isTotalUncertain: page.isTotalUncertain,
  };
}
