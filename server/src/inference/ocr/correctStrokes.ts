import type { Crop } from './crop';
import { measureBlobs, type Blob } from './measureBlobs';
import type { Glyph } from './ocrPage';
import type { Region } from './region';
import { computeMedian, findMinimum } from './statistics';

const STROKE_CHARACTER = /[1lIitTfJL!|个十√]/;
/** An arrow or a table rule is at least this much taller than the digits beside it. */
const MIN_HEIGHT_RATIO = 1.16;
const MAX_STROKE_ASPECT_RATIO = 0.62;
const MIN_ISOLATED_GLYPH_CONFIDENCE = 0.9;
const MIN_DASH_ASPECT_RATIO = 1.7;
const MIN_ARROW_HEIGHT_FRACTION = 0.45;
const MIN_RULE_HEIGHT_FRACTION = 0.95;
// These lengths are in digit heights.
const MIN_STROKE_GAP = 0.3;
const DIGIT_PITCH = { min: 0.5, max: 1.1 };

/** Corrects by shape what the recognizer confuses: arrows and table rules read as 1, and a lone dash. */
export function correctStrokes(glyphs: Glyph[], crop: Crop, region: Region): Glyph[] {
  if (glyphs.length > 1 && !glyphs.some(isDigit)) return glyphs;
  const blobs = measureBlobs(crop, region);
  if (blobs.length === 1 && glyphs.length <= 1)
    return correctIsolatedGlyph(glyphs, blobs[0], region.height);

  const glyphBlobs = glyphs.map((glyph) =>
    findMinimum(blobs, (blob) => Math.abs(blob.offset - glyph.offset) - blob.width / 2),
  );
  const digitBlobs = blobs.filter((blob) =>
    glyphs.some((glyph, index) => glyphBlobs[index] === blob && isDigit(glyph)),
  );
  const digitHeight = computeMedian(digitBlobs.map(({ height }) => height));
  const incompleteGlyphs = findDigitsBesideUnreadInk(glyphs, blobs, digitHeight);
  return glyphs.map((glyph, index) => {
    const blob = glyphBlobs[index];
    if (incompleteGlyphs.includes(glyph)) return { ...glyph, isDisputed: true };
    if (!blob || !STROKE_CHARACTER.test(glyph.character) || !isStroke(blob)) return glyph;
    if (blob.height < MIN_HEIGHT_RATIO * digitHeight || isInsideWord(glyphs, index)) return glyph;
    const isRule = blob.height >= MIN_RULE_HEIGHT_FRACTION * region.height;
    const character = blob.arrow ?? (isRule ? ' ' : undefined);
    // A real 1 that touches a stamp or a rule is tall too, but keeps the pitch of its number.
    const isSeparated = digitBlobs.every(
      (other) => other === blob || measureGap(blob, other) >= MIN_STROKE_GAP * digitHeight,
    );
    return character && isSeparated ? { ...glyph, character } : { ...glyph, isDisputed: true };
  });
}

function isDigit({ character }: Glyph): boolean {
  return /\d/.test(character);
}

function isInsideWord(glyphs: Glyph[], index: number): boolean {
  return [index - 1, index + 1].some((neighbor) =>
    /[A-Za-z/]/.test(glyphs[neighbor]?.character ?? ''),
  );
}

function measureGap(first: Blob, second: Blob): number {
  return Math.abs(first.offset - second.offset) - (first.width + second.width) / 2;
}

/** CTC decoding can merge a doubled digit, as in 11.70, and does so in both readings alike. */
function findDigitsBesideUnreadInk(glyphs: Glyph[], blobs: Blob[], digitHeight: number): Glyph[] {
  if (glyphs.some(({ character }) => /[^\d.,~ -]/.test(character))) return [];
  const digits = glyphs.filter(isDigit);
  const tallBlobs = blobs.filter(
    ({ height }) => Math.max(height / digitHeight, digitHeight / height) < MIN_HEIGHT_RATIO,
  );
  // The two sides of a faint 0 are separate blobs, but lie closer than two digits can.
  const digitBlobs = tallBlobs.filter(
    ({ offset }, index) =>
      index === 0 || offset - tallBlobs[index - 1].offset > DIGIT_PITCH.min * digitHeight,
  );
  const isNearDigit = (blob: Blob): boolean =>
    digits.some(({ offset }) => Math.abs(offset - blob.offset) < DIGIT_PITCH.max * digitHeight);
  return digitBlobs.filter(isNearDigit).length > digits.length ? digits : [];
}

function correctIsolatedGlyph(glyphs: Glyph[], blob: Blob, lineHeight: number): Glyph[] {
  const shapeGlyph = { offset: blob.offset, confidence: 1, isDisputed: false };
  if (blob.width >= MIN_DASH_ASPECT_RATIO * blob.height) return [{ ...shapeGlyph, character: '-' }];
  if (!isStroke(blob) || !blob.arrow || blob.height < MIN_ARROW_HEIGHT_FRACTION * lineHeight)
    return glyphs;
  if (glyphs.length === 0) return [{ ...shapeGlyph, character: '|', possibleArrow: blob.arrow }];
  return glyphs.map((glyph) =>
    STROKE_CHARACTER.test(glyph.character) || glyph.confidence < MIN_ISOLATED_GLYPH_CONFIDENCE
      ? { ...glyph, possibleArrow: blob.arrow }
      : glyph,
  );
}

function isStroke({ width, height }: Blob): boolean {
  return width <= MAX_STROKE_ASPECT_RATIO * height;
}
