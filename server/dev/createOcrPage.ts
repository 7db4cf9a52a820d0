import type { OcrPage, TextBox } from '../src/inference/ocr/ocrPage';

const COLUMN_WIDTH = 10;
const LINE_HEIGHT = 24;
const LINE_PITCH = 36;

/**
 * Lays out monospaced text as OCR output. A Chinese character takes two columns, two or more spaces
 * separate boxes, and the character before a "?" is disputed.
 */
export function createOcrPage(text: string): OcrPage {
  const lines = text.split('\n');
  const boxes = lines.flatMap((line, lineIndex) =>
    Array.from(line.matchAll(/\S+(?: \S+)*/g), (match) =>
      createBox(match[0], measureWidth(line.slice(0, match.index)), (lineIndex + 0.5) * LINE_PITCH),
    ),
  );
  return {
    width: Math.max(...lines.map(measureWidth)),
    height: lines.length * LINE_PITCH,
    angle: 0,
    boxes,
  };
}

function measureWidth(text: string): number {
  return text.replaceAll('?', '').replace(/[\u3000-\uffff]/g, '..').length * COLUMN_WIDTH;
}

function createBox(text: string, left: number, y: number): TextBox {
  const width = measureWidth(text);
  const glyphs = Array.from(text.matchAll(/(.)(\?)?/g), ({ 1: character, 2: marker, index }) => ({
    character,
    offset: measureWidth(text.slice(0, index)) + (measureWidth(character) - width) / 2,
    confidence: marker ? 0.5 : 1,
    isDisputed: marker !== undefined,
  }));
  return { x: left + width / 2, y, width, height: LINE_HEIGHT, angle: 0, glyphs };
}
