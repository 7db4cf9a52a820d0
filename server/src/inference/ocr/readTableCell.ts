import { markDisputedGlyphs } from './compareReadings';
import { correctStrokes } from './correctStrokes';
import { getGlyphBoundary, type Glyph, type TextBox } from './ocrPage';
import { scoreReading } from './orientation';
import { sliceRegion, type Region } from './region';
import type { TableCell } from './tableCells';
import { cropLine, type TextRecognizer } from './textRecognizer';

/** The second crop has another scale and aspect ratio, so the model's frames fall differently. */
const SECOND_CROP = { heightFactor: 1.15, stretch: 1.2 };
/** Dates, times and serial numbers, which are never a value or an amount. */
const IDENTIFIER_PATTERN = /20\d\d[-./年]\d\d?[-./月]\d\d?[\d\s:：]*|^\D*\d{9,}$/g;

type RegionReader = (region: Region, stretch?: number) => Promise<Glyph[]>;

/** Reads a cell from the layer that gives the best score, then checks its numbers. */
export async function readTableCell(
  { region, images }: TableCell,
  recognizeText: TextRecognizer,
): Promise<TextBox> {
  const readers = images.map((image): RegionReader => async (part, stretch) => {
    const crop = cropLine(image, part, stretch);
    return correctStrokes(await recognizeText(crop, part), crop, part);
  });
  const readings: Glyph[][] = [];
  for (const readRegion of readers) readings.push(await readRegion(region));
  const scores = readings.map(scoreReading);
  const bestIndex = scores.indexOf(Math.max(...scores));
  return verifyNumbers({ ...region, glyphs: readings[bestIndex] }, readers[bestIndex]);
}

/** Reads the digits again, with two glyphs of context on each side. */
async function verifyNumbers(box: TextBox, readRegion: RegionReader): Promise<TextBox> {
  const { glyphs } = box;
  const text = glyphs.map(({ character }) => character).join('');
  const digits = /[\d+](.*[\d+])?/.exec(
    text.replace(IDENTIFIER_PATTERN, (match) => ' '.repeat(match.length)),
  );
  if (!digits) return box;
  const start = Math.max(0, digits.index - 2);
  const end = Math.min(glyphs.length, digits.index + digits[0].length + 2);
  const part = sliceRegion(box, getGlyphBoundary(box, start), getGlyphBoundary(box, end));
  const secondReading = await readRegion(
    { ...part, height: part.height * SECOND_CROP.heightFactor },
    SECOND_CROP.stretch,
  );
  const verifiedGlyphs = markDisputedGlyphs(glyphs.slice(start, end), secondReading);
  return {
    ...box,
    glyphs: glyphs.toSpliced(start, end - start, ...verifiedGlyphs),
    second: secondReading,
  } as TextBox;
}
