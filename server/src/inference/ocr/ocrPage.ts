import type { Region } from './region';

export interface Glyph {
  /** One UTF-16 code unit. */
  character: string;
  /** Pixels from the region's centre along its reading direction. */
  offset: number;
  confidence: number;
  /** A second reading, from a different crop, did not confirm this part of a number. */
  isDisputed: boolean;
  /** Set on a lone stroke that was read as 1 or I but has the shape of this arrow. */
  possibleArrow?: '↑' | '↓';
}

export interface TextBox extends Region {
  glyphs: Glyph[];
}

/** Coordinates are pixels of the decoded image, whatever rotation was applied to read it. */
export interface OcrPage {
  width: number;
  height: number;
  /** The dominant reading direction, in radians clockwise from the x axis. */
  angle: number;
  boxes: TextBox[];
}

export type OcrEngine = (task: OcrTask) => Promise<OcrPage>;

interface OcrTask {
  image: Uint8Array;
  /** In a table all text runs one way, stamps are suppressed and numbers are read twice. */
  isTable: boolean;
}

/** The offset at which the glyph at `index` starts. The glyph count gives the end of the box. */
export function getGlyphBoundary({ glyphs, width }: TextBox, index: number): number {
  if (index === 0) return -width / 2;
  return index === glyphs.length
    ? width / 2
    : (glyphs[index - 1].offset + glyphs[index].offset) / 2;
}
