import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';

import { REPOSITORY_DIRECTORY } from '../files';

const LIST_DIRECTORY = join(REPOSITORY_DIRECTORY, 'content/illustrations');
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'src/content/generated/illustrations');

function createSvg(name: string): string {
  const icon = iconSet.icons[name];
  if (!icon) throw new Error(`fluent-emoji-flat has no icon named "${name}".`);
  return `<svg viewBox="0 0 ${iconSet.width} ${iconSet.height}">${icon.body}</svg>`;
}

/** Turns each list of icon names into a JSON object of SVG documents by name. */
export function buildIllustrations(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of readdirSync(LIST_DIRECTORY)) {
    const names = readFileSync(join(LIST_DIRECTORY, fileName), 'utf8').trim().split(/\s+/);
    const svgsByName = Object.fromEntries(names.map((name) => [name, createSvg(name)]));
    const outputPath = join(OUTPUT_DIRECTORY, `${basename(fileName, '.txt')}.json`);
    writeFileSync(outputPath, `${JSON.stringify(svgsByName, null, 2)}\n`);
  }
}
