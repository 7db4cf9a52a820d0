import { measureLevels, type Crop } from './crop';
import { computeInkProfile, findRuns, type Run } from './inkProfile';
import type { Glyph } from './ocrPage';
import type { Region } from './region';
import { computeMedian, computeSum, findMinimum } from './statistics';

const STROKE_CHARACTER = /[1lIitTfJL!|4个十√]/;
/** An arrow or a table rule is at least this much taller than the digits beside it. */
const MIN_HEIGHT_RATIO = 1.16;
const MAX_STROKE_ASPECT_RATIO = 0.62;
/** The head end of an arrow holds at least this much more ink than its tail. */
const MIN_HEAD_INK_RATIO = 1.35;
const MIN_DASH_ASPECT_RATIO = 1.7;
const MIN_RULE_HEIGHT_FRACTION = 0.95;
const STROKE_INK_LEVEL = 0.3;

/** A run of inked columns. Lengths are image pixels. */
interface Blob {
  offset: number;
  width: number;
  height: number;
  arrow: Glyph['possibleArrow'];
}

/** Corrects by shape what the recognizer confuses: arrows and table rules read as 1, and a lone dash. */
export function correctStrokes(glyphs: Glyph[], crop: Crop, region: Region): Glyph[] {
  const blobs = measureBlobs(crop, region);
  if (blobs.length === 1 && glyphs.length <= 1) return correctLoneGlyph(glyphs, blobs[0]);

  const glyphBlobs = glyphs.map((glyph) =>
    findMinimum(blobs, (blob) => Math.abs(blob.offset - glyph.offset) - blob.width / 2),
  );
  return glyphs.map((glyph, index) => {
    const blob = glyphBlobs[index];
    if (!blob || !STROKE_CHARACTER.test(glyph.character) || !isStroke(blob)) return glyph;
    const digitHeights = glyphBlobs.flatMap((other, otherIndex) =>
      other && other !== blob && /\d/.test(glyphs[otherIndex].character) ? [other.height] : [],
    );
    const isTall =
      digitHeights.length > 0 && blob.height >= MIN_HEIGHT_RATIO * computeMedian(digitHeights);
    if (!isTall) return glyph;
    if (blob.height >= MIN_RULE_HEIGHT_FRACTION * region.height && !blob.arrow)
      return { ...glyph, character: ' ' };
    return blob.arrow ? { ...glyph, character: blob.arrow } : { ...glyph, isDisputed: true };
  });
}

function correctLoneGlyph(glyphs: Glyph[], blob: Blob): Glyph[] {
  const shapeGlyph = { offset: blob.offset, confidence: 1, isDisputed: false };
  if (blob.width >= MIN_DASH_ASPECT_RATIO * blob.height) return [{ ...shapeGlyph, character: '-' }];
  if (!isStroke(blob) || !blob.arrow) return glyphs;
  return glyphs.map((glyph) =>
    STROKE_CHARACTER.test(glyph.character) ? { ...glyph, possibleArrow: blob.arrow } : glyph,
  );
}

function isStroke({ width, height }: Blob): boolean {
  return width <= MAX_STROKE_ASPECT_RATIO * height;
}

function measureBlobs(crop: Crop, region: Region): Blob[] {
  const { dark, light } = measureLevels(crop);
  const ink = crop.planes[0].map((value) => Math.max(0, (light - value) / (light - dark)));
  return findRuns(computeInkProfile(crop, 'columns'), true).map(({ start, end }) => {
    const rows = Array.from({ length: crop.height }, (_, row) =>
      ink.subarray(row * crop.width + start, row * crop.width + end),
    );
    const inkedRuns = findRuns(
      rows.map((row) => row.some((value) => value > STROKE_INK_LEVEL)),
      true,
    );
    const extent: Run = findMinimum(inkedRuns, (run) => run.start - run.end) ?? {
      start: 0,
      end: crop.height,
    };
    const rowInk = rows.slice(extent.start, extent.end).map((row) => computeSum([...row]));
    return {
      offset: ((start + end) / 2 / crop.width - 0.5) * region.width,
      width: ((end - start) / crop.width) * region.width,
      height: (rowInk.length / crop.height) * region.height,
      arrow: findArrowDirection(rowInk),
    };
  });
}

function findArrowDirection(rowInk: number[]): Glyph['possibleArrow'] {
  const endLength = Math.ceil(rowInk.length * 0.4);
  const ratio = computeSum(rowInk.slice(0, endLength)) / computeSum(rowInk.slice(-endLength));
  if (ratio >= MIN_HEAD_INK_RATIO) return '↑';
  return ratio <= 1 / MIN_HEAD_INK_RATIO ? '↓' : undefined;
}
