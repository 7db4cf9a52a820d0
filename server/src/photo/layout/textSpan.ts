import type { Glyph } from '../../inference/ocr/ocrPage';
import { enclosePoints, type Point } from '../../inference/ocr/region';
import { computeMean } from '../../inference/ocr/statistics';
import type { PhotoBox } from '../photoSchema';

/** A position on the upright, straightened page, in median line heights. */
export interface Extent {
  left: number;
  right: number;
  y: number;
  height: number;
}

export interface PositionedGlyph extends Omit<Glyph, 'offset'>, Extent {
  /** Fractions of the uploaded image. */
  corners: Point[];
}

/** Glyphs in reading order. In a row, a tab glyph separates the cells. */
export type TextSpan = PositionedGlyph[];

export function getText(span: TextSpan): string {
  return span.map(({ character }) => character).join('');
}

export function hasChinese(text: string): boolean {
  return /\p{sc=Han}/u.test(text);
}

/** Removes letter spacing, but keeps the space between two Latin words or numbers. */
export function removeSpacing(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/(?<![!-~]) | (?![!-~])|(?<=\d\.) (?=\d)/g, '');
}

export function getExtent(parts: Extent[]): Extent {
  return {
    left: Math.min(...parts.map(({ left }) => left)),
    right: Math.max(...parts.map(({ right }) => right)),
    y: computeMean(parts.map(({ y }) => y)),
    height: computeMean(parts.map(({ height }) => height)),
  };
}

/** The horizontal distance between two extents, negative when they overlap. */
export function computeGap(first: Extent, second: Extent): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

export function compareReadingOrder(first: Extent, second: Extent): number {
  return Math.abs(first.y - second.y) < first.height / 2
    ? first.left - second.left
    : first.y - second.y;
}

export function isDisputed(span: TextSpan): boolean {
  return span.some((glyph) => glyph.isDisputed);
}

export function getPhotoBox(span: TextSpan): PhotoBox {
  const { x, y, width, height } = enclosePoints(
    span.flatMap(({ corners }) => corners),
    0,
  );
  const truncateFraction = (fraction: number): number =>
    Math.max(0, Math.floor(fraction * 1e4) / 1e4);
  return {
    x: truncateFraction(x - width / 2),
    y: truncateFraction(y - height / 2),
    width: truncateFraction(width),
    height: truncateFraction(height),
  };
}
