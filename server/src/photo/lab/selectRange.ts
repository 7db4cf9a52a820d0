import type { LabReading } from '@tildes/domain/lab/labFlag';
import { compareReadingOrder, computeGap } from '../layout/textSpan';
import type { LabRecord } from './assignValues';
import { selectTokens, type LabToken } from './labTokens';

const ADULT_AGE = 18;
/** Line heights. */
const MAX_MISSING_DASH_WIDTH = 1.2;

interface Patient {
  sex: string | undefined;
  isAdult: boolean;
}

interface PrintedRange {
  /** Not numeric when it lists several populations and none is known to be the patient's. */
  text: string;
  tokens: LabToken[];
}

export interface RangedRecord extends LabRecord {
  range: PrintedRange;
  reading: LabReading;
}

export function findPatient(pageText: string): Patient {
  const text = pageText.replace(/[ \t:：]/g, '');
  const age = /龄(\d{1,3})(?!\d|个?月|天|周|小时)/.exec(text)?.[1];
  return { sex: /别([男女])/.exec(text)?.[1], isAdult: Number(age) >= ADULT_AGE };
}

export function selectRange(record: LabRecord, patient: Patient): PrintedRange {
  const otherTokens = record.tokens.filter((token) => token !== record.value);
  const tokens = selectTokens([...otherTokens, ...record.continuation], 'range', 'population').sort(
    compareReadingOrder,
  );
  if (selectTokens(tokens, 'range').length > 0) {
    const ownRanges = findOwnRanges(tokens, patient);
    const selectedTokens = ownRanges.length === 1 ? ownRanges : tokens;
    return {
      text: selectedTokens.map(formatReference).join(' ').replace(/;$/, ''),
      tokens: selectedTokens,
    };
  }
  const word = selectTokens(otherTokens, 'qualitative').at(-1);
  return (
    restoreMissingDash(selectTokens(otherTokens, 'number')) ?? {
      text: word?.text ?? '',
      tokens: word ? [word] : [],
    }
  );
}

function formatReference({ kind, text }: LabToken): string {
  if (kind === 'population') return text;
  const range = text.replace(/-+~+|~+-+(?<!^-.*)/, '~').replaceAll(',', '.');
  return range.includes('%') ? `${range}%;` : `${range};`;
}

function findOwnRanges(tokens: LabToken[], { sex, isAdult }: Patient): LabToken[] {
  const labelOffset = tokens[0].kind === 'population' ? -1 : 1;
  return tokens.filter((token, index) => {
    const match = /^(成年?人?)?(?:([男女])性?)?$/.exec(tokens[index + labelOffset]?.text ?? '-');
    return (
      token.kind === 'range' && match && (!match[1] || isAdult) && (!match[2] || match[2] === sex)
    );
  });
}

/** The recognizer drops a faint separator: 42.0~49.0 becomes "42.049.0" or "42.0 49.0". */
function restoreMissingDash(numbers: LabToken[]): PrintedRange | undefined {
  for (const [index, token] of numbers.entries()) {
    const next = numbers[index + 1];
    const tokens =
      next && computeGap(token, next) < MAX_MISSING_DASH_WIDTH ? [token, next] : [token];
    const digits = tokens.map(({ text }) => text).join('');
    const decimals = /^\d+\.\d+\.(\d+)$/.exec(digits)?.[1];
    if (!decimals || !token.text.includes('.')) continue;
    const splitIndex =
      tokens.length === 2 ? token.text.length : digits.indexOf('.') + 1 + decimals.length;
    return { text: `${digits.slice(0, splitIndex)}-${digits.slice(splitIndex)}`, tokens };
  }
  return undefined;
}
