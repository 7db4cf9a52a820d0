import { createMask, findComponents } from './findComponents';
import { enclosePoints, type Point, type Region } from './region';
import { computeMean, computeMedian } from './statistics';

const PIXEL_THRESHOLD = 0.25;
/** Bounds the time spent on a texture that the detector takes for text. */
const MAX_REGION_COUNT = 1000;
/** The principal axis of a component with a lower aspect ratio does not follow its text. */
const MIN_ORIENTED_ASPECT_RATIO = 3.5;
/** The detector marks a shrunken core of each line; the margin is this × area / perimeter. */
const UNCLIP_RATIO = 1.6;

/** Converts the detector's probability map to regions, each within 45° of horizontal. */
export function extractTextRegions(probabilities: Float32Array, mapWidth: number): Region[] {
  const components = findComponents(createMask(probabilities, PIXEL_THRESHOLD, Infinity), mapWidth)
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_REGION_COUNT);
  const cores = components.map((points) => enclosePoints(points, computeTilt(points)));
  const orientedCores = cores.filter(isOriented);
  return cores.map((core, index) =>
    expandCore(
      isOriented(core) ? core : enclosePoints(components[index], estimateTilt(core, orientedCores)),
    ),
  );
}

/** The angle between the principal axis and the nearest image axis. */
function computeTilt(points: Point[]): number {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  let [covariance, varianceDifference] = [0, 0];
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return angle - (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
}

function isOriented({ width, height }: Region): boolean {
  return Math.max(width, height) >= MIN_ORIENTED_ASPECT_RATIO * (Math.min(width, height) + 1);
}

function estimateTilt(core: Region, orientedCores: Region[]): number {
  return computeMedian(
    orientedCores.map(({ angle }) => angle),
    orientedCores.map(
      ({ x, y, width, height }) => (width + height) / (1 + Math.hypot(x - core.x, y - core.y)),
    ),
  );
}

function expandCore(core: Region): Region {
  // The core spans pixel indexes, so its outline lies half a pixel further out on each side.
  const [width, height] = [core.width + 1, core.height + 1];
  const margins = (UNCLIP_RATIO * width * height) / (width + height);
  return {
    x: core.x + 0.5,
    y: core.y + 0.5,
    width: width + margins,
    height: height + margins,
    angle: core.angle,
  };
}
