import type { Random } from './random';

const FONTS = [
  { family: 'Noto Serif CJK SC', isMonospaced: true },
  { family: 'Noto Serif CJK SC', isMonospaced: false },
  { family: 'Noto Sans CJK SC', isMonospaced: false },
  { family: 'Noto Sans CJK SC', isMonospaced: true },
];
const HALF_WIDTH_FAMILY = 'Noto Sans Mono CJK SC';
const INK_COLOR = '#1c1c22';
const STAMP_COLOR = '#e2352b';

interface TextStyle {
  anchor?: 'start' | 'middle' | 'end';
  size?: number;
  color?: string;
}

/** The width in ems, where a Latin character is half as wide as a Chinese one. */
export function measureText(text: string): number {
  return text.length - (text.match(/[ -~μ]/g)?.length ?? 0) / 2;
}

/** A printed page as SVG. Coordinates are in ems of the body text, and `y` is a baseline. */
export class Sheet {
  height = 0;
  private readonly elements: string[] = [];
  private readonly font: (typeof FONTS)[number];

  constructor(
    readonly width: number,
    random: Random,
  ) {
    this.font = random.drawItem(FONTS);
  }

  addText(
    text: string,
    x: number,
    y: number,
    { anchor = 'start', size = 1, color = INK_COLOR }: TextStyle = {},
  ): void {
    this.height = Math.max(this.height, y + 2);
    const addRun = (run: string, runX: number, runAnchor: string): void => {
      const content = run.replaceAll('<', '&lt;');
      const family =
        this.font.isMonospaced && /[A-Za-z%<>#+]/.test(run) ? HALF_WIDTH_FAMILY : this.font.family;
      this.elements.push(
        `<text x="${runX}" y="${y}" font-family="${family}" font-size="${size}" fill="${color}" text-anchor="${runAnchor}">${content}</text>`,
      );
    };
    if (!this.font.isMonospaced) return addRun(text, x, anchor);
    // SimSun gives a decimal point a whole half-width cell, so OCR tends to read "3. 86".
    const left = x - size * measureText(text) * { start: 0, middle: 0.5, end: 1 }[anchor];
    for (const { 0: run, index } of text.matchAll(/[\p{L}/]+|\S/gu)) {
      addRun(run, left + size * measureText(text.slice(0, index)), 'start');
    }
  }

  /** Spreads `fields` evenly over the width of the page. */
  addFields(fields: string[], y: number, style?: TextStyle): void {
    fields.forEach((field, index) =>
      this.addText(field, 2 + (index * (this.width - 4)) / fields.length, y, style),
    );
  }

  addLine(fromX: number, fromY: number, toX: number, toY: number, color: string = INK_COLOR): void {
    this.elements.push(
      `<path d="M${fromX} ${fromY}L${toX} ${toY}" stroke="${color}" stroke-width="0.06"/>`,
    );
  }

  addRule(y: number, color?: string): void {
    this.addLine(1.5, y, this.width - 1.5, y, color);
  }

  addStamp(owner: string, purpose: string, x: number, y: number, degrees: number): void {
    const ring = Array.from(owner, (character, index) => {
      const angle = (index - (owner.length - 1) / 2) * 30;
      return `<text y="-2.5" font-size="1.2" transform="rotate(${angle})">${character}</text>`;
    });
    this.elements.push(
      `<g transform="translate(${x} ${y}) rotate(${degrees})" fill="${STAMP_COLOR}" opacity="0.8" text-anchor="middle" style="mix-blend-mode:multiply">`,
      `<circle r="4" fill="none" stroke="${STAMP_COLOR}" stroke-width="0.2"/>`,
      `<text y="0.8" font-size="2.2">★</text><text y="2.6" font-size="0.95">${purpose}</text>`,
      `${ring.join('')}</g>`,
    );
  }

  renderSvg(pixelsPerEm: number): Buffer {
    const [width, height] = [this.width, this.height].map((side) => Math.round(side * pixelsPerEm));
    return Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="${this.font.family}">` +
        `<rect width="100%" height="100%" fill="white"/><g transform="scale(${pixelsPerEm})">${this.elements.join('')}</g></svg>`,
    );
  }
}
