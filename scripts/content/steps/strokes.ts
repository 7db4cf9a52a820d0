import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { readCharacterRows } from '../chinese/characterRows';
import { writeJsonArray } from '../files';

const DATA_DIRECTORY = dirname(require.resolve('hanzi-writer-data/package.json'));

interface StrokeData {
  /** SVG paths of the outlines, in writing order. */
  strokes: string[];
  /** The points along the middle of each stroke. */
  medians: [x: number, y: number][][];
}

export function readStrokeData(character: string): StrokeData {
  return JSON.parse(readFileSync(join(DATA_DIRECTORY, `${character}.json`), 'utf8'));
}

/** One string for a character costs the app nothing until it is parsed: `outline;x y x y|...`. */
function encodeStrokes({ strokes, medians }: StrokeData): string {
  return strokes
    .map(
      (outline, index) =>
        `${outline.replace(/ ?([A-Z]) ?/g, '$1')};${medians[index].flat().join(' ')}`,
    )
    .join('|');
}

export function buildStrokes(): void {
  writeJsonArray(
    'src/content/generated/characters/strokes.json',
    readCharacterRows().map(({ zh }) => encodeStrokes(readStrokeData(zh))),
  );
}
