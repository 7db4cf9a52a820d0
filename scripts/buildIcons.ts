// Renders the app icon and the splash image into assets/images from the mark's shapes.
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { APP_MARK } from '../src/theme/appMarkShapes';
import { PALETTE } from '../src/theme/tokens';

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE = 1024;
/** Android crops an adaptive icon to its central two thirds. */
const ADAPTIVE_TRANSFORM = 'translate(17 17) scale(0.66)';

function drawMark(bubbleColor: string, ornamentColor: string): string {
  return `<path d="${APP_MARK.bubblePath}" fill="${bubbleColor}"/>
    <path d="${APP_MARK.ornamentPath}" fill="none" stroke="${ornamentColor}"
      stroke-width="${APP_MARK.ornamentWidth}" stroke-linecap="round"/>`;
}

function drawTile(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${PALETTE.primary}"/>`;
}

const colorMark = drawMark(PALETTE.onPrimary, PALETTE.accent);

const IMAGE_BODIES = {
  icon: drawTile(0) + colorMark,
  splash: drawTile(APP_MARK.cornerRadius) + colorMark,
  'adaptive-icon': `<g transform="${ADAPTIVE_TRANSFORM}">${colorMark}</g>`,
  'monochrome-icon': `<mask id="mark"><g transform="${ADAPTIVE_TRANSFORM}">
    ${drawMark('white', 'black')}</g></mask><rect width="100" height="100" mask="url(#mark)"/>`,
};

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, body] of Object.entries(IMAGE_BODIES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
      width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${body}</svg>`;
    await sharp(Buffer.from(svg)).png().toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void main();
