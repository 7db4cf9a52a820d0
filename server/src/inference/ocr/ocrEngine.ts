import { decodeImage, type Bitmap } from './decodeImage';
import { findTableCells } from './findTableCells';
import { flattenLighting } from './flattenLighting';
import { separateInkLayers } from './inkLayers';
import type { OcrEngine, OcrPage, TextBox } from './ocrPage';
import { findPageAngle, readSceneRegions } from './orientation';
import { readTableCells } from './readTableCells';
import { enclosePoints, getCorners, getImageRegion, rotateRegion, type Region } from './region';
import { computeMean } from './statistics';
import { loadTextDetector, type TextDetector } from './textDetector';
import { loadTextRecognizer, type TextRecognizer } from './textRecognizer';

/** A page whose lines are steeper than this sine is detected again upright, where cells separate better. */
const MAX_DETECTION_TILT = 0.2;
const MIN_BOX_CONFIDENCE = 0.5;

interface OcrModels {
  detectText: TextDetector;
  recognizeLines: TextRecognizer;
}

export async function loadOcrEngine(threadCount: number): Promise<OcrEngine> {
  const models = {
    detectText: await loadTextDetector(threadCount),
    recognizeLines: await loadTextRecognizer(threadCount),
  };
  return async ({ image, isTable }) => {
    const page = await (isTable ? readTable(image, models) : readScene(image, models));
    return { ...page, boxes: page.boxes.filter(isLegible) };
  };
}

async function readScene(bytes: Uint8Array, models: OcrModels): Promise<OcrPage> {
  const image = await decodeImage(bytes);
  const { regions, angle } = await detectUprightText(image, models);
  const boxes = await readSceneRegions(image, regions, models.recognizeLines);
  return { width: image.width, height: image.height, angle, boxes };
}

async function readTable(bytes: Uint8Array, models: OcrModels): Promise<OcrPage> {
  const layers = separateInkLayers(await flattenLighting(await decodeImage(bytes)));
  const { regions, angle } = await detectUprightText(layers.allInk, models);
  const cells = await findTableCells(layers, regions, models.detectText);
  const boxes = await readTableCells(cells, models.recognizeLines);
  return { width: layers.allInk.width, height: layers.allInk.height, angle, boxes };
}

async function detectUprightText(
  image: Bitmap,
  { detectText, recognizeLines }: OcrModels,
): Promise<{ regions: Region[]; angle: number }> {
  const imageFrame = getImageRegion(image);
  const regions = await detectText(image, imageFrame);
  const angle = await findPageAngle(image, regions, recognizeLines);
  if (Math.abs(Math.sin(angle)) <= MAX_DETECTION_TILT) {
    const quarterTurnCount = Math.cos(angle) > 0 ? 0 : 2;
    return { regions: regions.map((region) => rotateRegion(region, quarterTurnCount)), angle };
  }
  const frame = enclosePoints(getCorners(imageFrame), angle);
  return { regions: await detectText(image, frame), angle };
}

function isLegible({ glyphs }: TextBox): boolean {
  const confidence = computeMean(glyphs.map((glyph) => glyph.confidence));
  return confidence >= MIN_BOX_CONFIDENCE || glyphs.some(({ possibleArrow }) => possibleArrow);
}
