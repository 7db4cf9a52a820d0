import sharp from 'sharp';
import { rotatePoint, type Point } from '../../../src/inference/ocr/region';
import type { Random } from './random';
import type { Sheet } from './sheet';

/** The page is rendered this much larger than the photo, so that nearest sampling does not alias. */
const OVERSAMPLING = 2;
const FRAME_MARGIN = 0.16;
const DESK_COLOR = [150, 132, 110];

/** Simulates a phone photo: skew, perspective, curl, shadow, faint print, blur, noise and JPEG. */
export async function photographSheet(sheet: Sheet, random: Random): Promise<Buffer> {
  const pixelsPerEm = random.drawFloat(14, 28);
  const { data: page, info } = await sharp(sheet.renderSvg(pixelsPerEm * OVERSAMPLING))
    .removeAlpha()
    .blur(OVERSAMPLING * pixelsPerEm * random.drawFloat(0.02, 0.045))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const radius = Math.max(info.width, info.height) / OVERSAMPLING / 2;
  const [width, height] = [info.width, info.height].map((side) =>
    Math.round(side / OVERSAMPLING + 2 * FRAME_MARGIN * radius),
  );
  const projectPoint = createProjection(random);
  const getBrightness = createLighting(random);
  const contrast = random.drawFloat(0.5, 1);
  const tint = [1, random.drawFloat(0.95, 1), random.drawFloat(0.82, 1)];
  const noise = Array.from({ length: 10_007 }, () => random.drawFloat(-5, 5));

  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const point = {
      x: ((index % width) - width / 2) / radius,
      y: (Math.floor(index / width) - height / 2) / radius,
    };
    const { x, y } = projectPoint(point);
    const column = Math.round(x * radius * OVERSAMPLING + info.width / 2);
    const row = Math.round(y * radius * OVERSAMPLING + info.height / 2);
    const isPaper = column >= 0 && column < info.width && row >= 0 && row < info.height;
    const brightness = getBrightness(point);
    for (let channel = 0; channel < 3; channel++) {
      const value = isPaper
        ? 255 - contrast * (255 - page[(row * info.width + column) * 3 + channel])
        : DESK_COLOR[channel];
      pixels[index * 3 + channel] =
        value * brightness * tint[channel] + noise[index % noise.length];
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .rotate(random.drawItem([0, 0, 0, 0, 90, 180, 270]))
    .jpeg({ quality: random.drawInteger(55, 90) })
    .toBuffer();
}

/** Maps a point of the photo to the page. Both have the origin at the centre and a half-side of 1. */
function createProjection(random: Random): (point: Point) => Point {
  const skew = random.drawFloat(-0.08, 0.08);
  const tilt = { x: random.drawFloat(-0.07, 0.07), y: random.drawFloat(-0.09, 0.09) };
  const curl = random.drawFloat(-0.025, 0.025);
  const curlPhase = random.drawFloat(0, Math.PI);
  return (point) => {
    const { x, y } = rotatePoint(point, skew);
    const depth = 1 + tilt.x * x + tilt.y * y;
    return { x: x / depth, y: y / depth + curl * Math.sin(2 * x + curlPhase) * (1 + y / 2) };
  };
}

/** A gradient, and the edge of a shadow that crosses the page. */
function createLighting(random: Random): (point: Point) => number {
  const exposure = random.drawFloat(0.7, 0.95);
  const shadowDepth = random.drawBoolean(0.6) ? random.drawFloat(0.2, 0.5) : 0;
  const normal = rotatePoint({ x: 1, y: 0 }, random.drawFloat(0, 2 * Math.PI));
  const edgeOffset = random.drawFloat(-0.2, 0.5);
  const edgeWidth = random.drawFloat(0.03, 0.3);
  return ({ x, y }) => {
    const shade = Math.min(1, Math.max(0, (x * normal.x + y * normal.y - edgeOffset) / edgeWidth));
    return exposure * (1 - shadowDepth * shade) * (1 - 0.08 * (x * x + y * y));
  };
}
