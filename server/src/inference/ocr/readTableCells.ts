import { markDisputedGlyphs } from './compareReadings';
import { correctStrokes } from './correctStrokes';
import type { Bitmap } from './decodeImage';
import { getGlyphBoundary, type Glyph, type TextBox } from './ocrPage';
import { scoreReading } from './orientation';
import { sliceRegion } from './region';
import { findMinimum } from './statistics';
import type { TableCell } from './tableCell';
import { cropLine, type LineRequest, type TextRecognizer } from './textRecognizer';

/** The second crop has another scale and aspect ratio, so the model's frames fall differently. */
const SECOND_CROP = { heightFactor: 1.15, stretch: 1.2 };
/** Dates, serial numbers, row numbers and the unit 10^9/L, which are never a value or an amount. */
const IDENTIFIER_PATTERN =
  /20\d\d[-./年]\d\d?[-./月]\d\d?[\d\s:：]*|^\D*\d{9,}$|^\d\d? ?(?=\p{sc=Han}{3})|(?<![\d.])10\D?(?:9|12)\/\D*\d?\d?(?![\d.~-])/gu;
const CONTEXT_GLYPH_COUNT = 2;

/** A request to read the glyphs of `box` from `start` up to `end` again. */
interface NumberCheck extends LineRequest {
  box: TextBox;
  start: number;
  end: number;
}

/** Reads each cell from the layer that scores best, then checks its numbers on a different crop. */
export async function readTableCells(
  cells: TableCell[],
  recognizeLines: TextRecognizer,
): Promise<TextBox[]> {
  const readLines = async <Request extends LineRequest>(
    requests: Request[],
  ): Promise<(Request & { glyphs: Glyph[] })[]> =>
    (await recognizeLines(requests)).map((line) => ({
      ...line,
      glyphs: correctStrokes(line.glyphs, cropLine(line), line.region),
    }));

  const readings = await readLines(
    cells.flatMap(({ region, images }) => images.map((image) => ({ image, region }))),
  );
  const bestReadings = cells.flatMap(
    (cell) =>
      findMinimum(readings, ({ region, glyphs }) =>
        region === cell.region ? -scoreReading(glyphs) : Infinity,
      ) ?? [],
  );
  const boxes = bestReadings.map(({ region, glyphs }) => ({ ...region, glyphs }));
  const checks = boxes.flatMap(
    (box, index) => createNumberCheck(box, bestReadings[index].image) ?? [],
  );
  for (const { box, start, end, glyphs } of await readLines(checks)) {
    box.glyphs.splice(
      start,
      end - start,
      ...markDisputedGlyphs(box.glyphs.slice(start, end), glyphs),
    );
  }
  return boxes;
}

function createNumberCheck(box: TextBox, image: Bitmap): NumberCheck | undefined {
  const text = box.glyphs.map(({ character }) => character).join('');
  const digits = /[\d+](.*[\d+])?/.exec(
    text.replace(IDENTIFIER_PATTERN, (match) => ' '.repeat(match.length)),
  );
  if (!digits) return undefined;
  const start = Math.max(0, digits.index - CONTEXT_GLYPH_COUNT);
  const end = Math.min(text.length, digits.index + digits[0].length + CONTEXT_GLYPH_COUNT);
  const part = sliceRegion(box, getGlyphBoundary(box, start), getGlyphBoundary(box, end));
  const region = { ...part, height: part.height * SECOND_CROP.heightFactor };
  return { image, region, stretch: SECOND_CROP.stretch, box, start, end };
}
