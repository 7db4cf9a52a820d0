import { findCharacterIndex } from './characterSet';

/** Paths on a grid of 1,024 units whose y axis points up from 900. */
export interface Stroke {
  outlinePath: string;
  /** Runs along the middle of the stroke in the direction of writing. */
  medianPath: string;
  medianLength: number;
}

/** `encodedStroke` is `<outline path>;<x y of each median point>`. */
function parseStroke(encodedStroke: string): Stroke {
  const [outlinePath, median] = encodedStroke.split(';');
  const values = median.split(' ').map(Number);
  let medianLength = 0;
  for (let index = 2; index < values.length; index += 2) {
    medianLength += Math.hypot(
      values[index] - values[index - 2],
      values[index + 1] - values[index - 1],
    );
  }
  return { outlinePath, medianPath: `M${median}`, medianLength };
}

/** The strokes of a listed character in writing order. */
export function loadStrokes(glyph: string): Stroke[] {
  const encodedCharacters: string[] = require('./generated/characters/strokes.json');
  return encodedCharacters[findCharacterIndex(glyph)].split('|').map(parseStroke);
}
