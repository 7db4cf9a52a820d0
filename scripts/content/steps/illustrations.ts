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

/** Writes a JSON object of SVG documents by icon name. */
export function writeIllustrationSet(setName: string, iconNames: string[]): void {
  const svgsByName = Object.fromEntries(iconNames.map((name) => [name, createSvg(name)]));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    join(OUTPUT_DIRECTORY, `${setName}.json`),
    `${JSON.stringify(svgsByName, null, 2)}\n`,
  );
}

export function buildIllustrations(): void {
  for (const fileName of readdirSync(LIST_DIRECTORY)) {
    const names = readFileSync(join(LIST_DIRECTORY, fileName), 'utf8').trim().split(/\s+/);
    writeIllustrationSet(basename(fileName, '.txt'), names);
  }
}
