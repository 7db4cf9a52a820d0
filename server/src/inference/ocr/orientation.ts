import type { Bitmap } from './decodeImage';
import type { Glyph, TextBox } from './ocrPage';
import { turnRegion, type Region } from './region';
import { computeMedian, computeSum } from './statistics';
import { cropLine, type TextRecognizer } from './textRecognizer';

const SAMPLE_LINE_COUNT = 8;
const DECISIVE_ADVANTAGE = 3;
const MAX_SAMPLE_ASPECT_RATIO = 5;
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
/** A glyph below this confidence counts against its reading. */
const NEUTRAL_CONFIDENCE = 0.75;

export function scoreReading(glyphs: Glyph[]): number {
  const visibleGlyphs = glyphs.filter(({ character }) => character !== ' ');
  return computeSum(visibleGlyphs.map(({ confidence }) => confidence - NEUTRAL_CONFIDENCE));
}

/** Finds the reading direction: line shapes give its axis, and recognition scores its sign. */
export async function findPageAngle(
  image: Bitmap,
  regions: Region[],
  recognizeText: TextRecognizer,
): Promise<number> {
  const isSideways = computeSum(regions.map(({ width, height }) => height - width)) > 0;
  const lines = regions
    .map((region) => turnRegion(region, isSideways ? 1 : 0))
    .filter(({ width, height }) => width >= MIN_VERTICAL_ASPECT_RATIO * height)
    .sort((left, right) => right.width - left.width);
  let forwardAdvantage = 0;
  for (const line of lines.slice(0, SAMPLE_LINE_COUNT)) {
    const sample = { ...line, width: Math.min(line.width, MAX_SAMPLE_ASPECT_RATIO * line.height) };
    const [forward, backward] = await readBothDirections(image, sample, recognizeText);
    forwardAdvantage += scoreReading(forward.glyphs) - scoreReading(backward.glyphs);
    if (Math.abs(forwardAdvantage) >= DECISIVE_ADVANTAGE) break;
  }
  const axisAngle = computeMedian(
    lines.map(({ angle }) => angle),
    lines.map(({ width }) => width),
  );
  return forwardAdvantage >= 0 ? axisAngle : axisAngle + Math.PI;
}

/** Reads a line of a scene, where signs may run across the dominant direction. */
export async function readSceneRegion(
  image: Bitmap,
  region: Region,
  recognizeText: TextRecognizer,
): Promise<TextBox> {
  if (region.height < MIN_VERTICAL_ASPECT_RATIO * region.width) {
    return readRegion(image, region, recognizeText);
  }
  const [downward, upward] = await readBothDirections(image, turnRegion(region, 1), recognizeText);
  return scoreReading(downward.glyphs) >= scoreReading(upward.glyphs) ? downward : upward;
}

async function readBothDirections(
  image: Bitmap,
  region: Region,
  recognizeText: TextRecognizer,
): Promise<TextBox[]> {
  return [
    await readRegion(image, region, recognizeText),
    await readRegion(image, turnRegion(region, 2), recognizeText),
  ];
}

async function readRegion(
  image: Bitmap,
  region: Region,
  recognizeText: TextRecognizer,
): Promise<TextBox> {
  return { ...region, glyphs: await recognizeText(cropLine(image, region), region) };
}
