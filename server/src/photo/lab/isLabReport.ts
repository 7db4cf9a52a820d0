import { findTerm, isKnownCode } from '../names/glossaryIndex';
import { translateName } from '../names/translateName';
import type { DocumentTerms } from '../table/documentTerms';
import { RESULT_HEADING } from './assignValues';
import { selectTokens, type LabToken } from './labTokens';
import type { RangedRecord } from './selectRange';

/** Bills, menus and food labels also have a column of numbers, so a report needs more evidence. */
export function isLabReport(
  terms: DocumentTerms,
  labels: LabToken[],
  records: RangedRecord[],
): boolean {
  if (terms.hasReferenceHeading || labels.some(({ text }) => RESULT_HEADING.test(text)))
    return true;
  if (terms.hasBillTerms) return false;
  return records.some(isMeasurement) || records.filter(hasTestName).length > records.length / 2;
}

export function isKnownName({ kind, text, span }: LabToken): boolean {
  return kind === 'code' ? isKnownCode(text) : translateName(span).kk !== null;
}

function isMeasurement({ name, value, range, tokens }: RangedRecord): boolean {
  const units = selectTokens(tokens, 'unit');
  if (range.text !== '')
    return isKnownName(name) || units.length > 0 || value?.kind === 'qualitative';
  return isKnownName(name) && units.some(({ text }) => text !== '%');
}

function hasTestName({ name }: RangedRecord): boolean {
  return name.kind === 'code' ? isKnownCode(name.text) : findTerm(name.text)?.category === 'lab';
}
