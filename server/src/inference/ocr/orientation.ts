import type { Bitmap } from './decodeImage';
import type { Glyph, TextBox } from './ocrPage';
import { rotateRegion, type Region } from './region';
import { computeMedian, computeSum, findMinimum } from './statistics';
import type { TextRecognizer } from './textRecognizer';

const SAMPLE_LINE_COUNT = 12;
const DECISION_MARGIN = 8;
const MAX_SAMPLE_ASPECT_RATIO = 5;
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
/** A glyph below this confidence counts against its reading. */
const NEUTRAL_CONFIDENCE = 0.75;

export function scoreReading(glyphs: Glyph[]): number {
  const visibleGlyphs = glyphs.filter(({ character }) => character !== ' ');
  return computeSum(visibleGlyphs.map(({ confidence }) => confidence - NEUTRAL_CONFIDENCE));
}

/** Never negative, so a faint line outscores the empty reading of its upside-down crop. */
function countLegibleGlyphs(glyphs: Glyph[]): number {
  return computeSum(
    glyphs.map(({ character, confidence }) => (character === ' ' ? 0 : confidence ** 3)),
  );
}

/** Finds the reading direction: line shapes give its axis, and recognition scores its sign. */
export async function findPageAngle(
  image: Bitmap,
  regions: Region[],
  recognizeLines: TextRecognizer,
): Promise<number> {
  const hasVerticalLines = computeSum(regions.map(({ width, height }) => height - width)) > 0;
  const lines = regions
    .map((region) => rotateRegion(region, hasVerticalLines ? 1 : 0))
    .filter(({ width, height }) => width >= MIN_VERTICAL_ASPECT_RATIO * height)
    .sort((left, right) => right.width - left.width);
  let forwardMargin = 0;
  for (const line of lines.slice(0, SAMPLE_LINE_COUNT)) {
    const sample = { ...line, width: Math.min(line.width, MAX_SAMPLE_ASPECT_RATIO * line.height) };
    const [forward, backward] = await recognizeLines(
      [sample, rotateRegion(sample, 2)].map((region) => ({ image, region })),
    );
    forwardMargin += countLegibleGlyphs(forward.glyphs) - countLegibleGlyphs(backward.glyphs);
    if (Math.abs(forwardMargin) >= DECISION_MARGIN) break;
  }
  const axisAngle = computeMedian(
    lines.map(({ angle }) => angle),
    lines.map(({ width }) => width),
  );
  return forwardMargin >= 0 ? axisAngle : axisAngle + Math.PI;
}

/** Reads the lines of a scene, where signs may run across the dominant direction. */
export async function readSceneRegions(
  image: Bitmap,
  regions: Region[],
  recognizeLines: TextRecognizer,
): Promise<TextBox[]> {
  const readings = await recognizeLines(
    regions.flatMap((source) => {
      const isVertical = source.height >= MIN_VERTICAL_ASPECT_RATIO * source.width;
      return (isVertical ? [1, 3] : [0]).map((turnCount) => ({
        image,
        source,
        region: rotateRegion(source, turnCount),
      }));
    }),
  );
  return regions
    .flatMap(
      (region) =>
        findMinimum(readings, ({ source, glyphs }) =>
          source === region ? -scoreReading(glyphs) : Infinity,
        ) ?? [],
    )
    .map(({ region, glyphs }) => ({ ...region, glyphs }));
}
