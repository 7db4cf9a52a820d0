import { decodeImage, type Bitmap } from './decodeImage';
import { flattenLighting } from './flattenLighting';
import { separateInkLayers } from './inkLayers';
import type { OcrPage, OcrTask, TextBox } from './ocrPage';
import { findPageAngle, readSceneRegion } from './orientation';
import { readTableCell } from './readTableCell';
import { enclosePoints, getCorners, getImageRegion, type Region } from './region';
import { computeMean } from './statistics';
import { findTableCells } from './tableCells';
import { loadTextDetector, type TextDetector } from './textDetector';
import { loadTextRecognizer, type TextRecognizer } from './textRecognizer';

/** Radians. A page turned further is detected again upright, where cells separate better. */
const MAX_DETECTION_TILT = 0.2;
const MIN_BOX_CONFIDENCE = 0.5;

interface OcrModels {
  detectText: TextDetector;
  recognizeText: TextRecognizer;
}

export async function loadOcrEngine(
  threadCount: number,
): Promise<(task: OcrTask) => Promise<OcrPage>> {
  const models = {
    detectText: await loadTextDetector(threadCount),
    recognizeText: await loadTextRecognizer(threadCount),
  };
  return async ({ image, isTable }) => {
    const page = await (isTable ? readTable(image, models) : readScene(image, models));
    return { ...page, boxes: page.boxes.filter(isLegible) };
  };
}

async function readScene(bytes: Uint8Array, models: OcrModels): Promise<OcrPage> {
  const image = await decodeImage(bytes);
  const { regions, angle } = await detectUprightText(image, models);
  const boxes: TextBox[] = [];
  for (const region of regions)
    boxes.push(await readSceneRegion(image, region, models.recognizeText));
  return { width: image.width, height: image.height, angle, boxes };
}

async function readTable(bytes: Uint8Array, models: OcrModels): Promise<OcrPage> {
  const layers = separateInkLayers(await flattenLighting(await decodeImage(bytes)));
  const { regions, angle, frame } = await detectUprightText(layers.allInk, models);
  const cells = await findTableCells(layers, regions, (image) => models.detectText(image, frame));
  const boxes: TextBox[] = [];
  for (const cell of cells) boxes.push(await readTableCell(cell, models.recognizeText));
  return { width: layers.allInk.width, height: layers.allInk.height, angle, boxes };
}

async function detectUprightText(
  image: Bitmap,
  { detectText, recognizeText }: OcrModels,
): Promise<{ regions: Region[]; angle: number; frame: Region }> {
  const imageFrame = getImageRegion(image);
  const regions = await detectText(image, imageFrame);
  const angle = await findPageAngle(image, regions, recognizeText);
  if (Math.abs(angle) <= MAX_DETECTION_TILT) return { regions, angle, frame: imageFrame };
  const frame = enclosePoints(getCorners(imageFrame), angle);
  return { regions: await detectText(image, frame), angle, frame };
}

function isLegible({ glyphs }: TextBox): boolean {
  const confidence = computeMean(glyphs.map((glyph) => glyph.confidence));
  return confidence >= MIN_BOX_CONFIDENCE || glyphs.some(({ possibleArrow }) => possibleArrow);
}
