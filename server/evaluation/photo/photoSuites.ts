import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EVALUATION_DATA_DIRECTORY } from '../../dev/environment';
import { photoFieldSchema } from '../../src/photo/photoSchema';
import type { EvaluationSuite } from '../suite';
import { generateDocument, LAYOUT_NAMES } from './generator/generateDocument';
import { scoreDocuments, type LabelledDocument } from './scoreDocuments';

/** Develop against seeds below 1000, so that these stay unseen. */
const EVALUATION_SEEDS = [1001, 1002];

async function* generateDocuments(): AsyncGenerator<LabelledDocument> {
  for (const seed of EVALUATION_SEEDS) {
    for (const layoutName of LAYOUT_NAMES) yield generateDocument(layoutName, seed);
  }
}

/** Each photo is named `<mode>-<description>.jpg`, and its labels are in a JSON file of that name. */
async function* loadPhotos(): AsyncGenerator<LabelledDocument> {
  const directory = join(EVALUATION_DATA_DIRECTORY, 'photos');
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.jpg'))) {
    const path = join(directory, fileName);
    yield {
      ...JSON.parse(await readFile(path.replace(/jpg$/, 'json'), 'utf8')),
      ...photoFieldSchema.parse({ mode: fileName.split('-')[0] }),
      image: await readFile(path),
    };
  }
}

function createPhotoSuite(
  name: string,
  listDocuments: () => AsyncGenerator<LabelledDocument>,
): EvaluationSuite {
  return {
    name,
    engines: ['photo'],
    run: async (client) => {
      const outcomes = [];
      for await (const document of listDocuments()) {
        outcomes.push({
          document,
          response: await client.readPhoto(document.image, document.mode),
        });
      }
      return scoreDocuments(outcomes);
    },
  };
}

export const realPhotoSuite = createPhotoSuite('photo-real', loadPhotos);
export const generatedPhotoSuite = createPhotoSuite('photo-generated', generateDocuments);
