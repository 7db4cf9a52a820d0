import type { Point } from './region';

const MIN_PIXEL_COUNT = 8;

/** Returns the 4-connected components of a row-major map, without specks. */
export function findComponents(
  map: Float32Array,
  mapWidth: number,
  isSet: (value: number) => boolean,
  maxPixelCount: number = Infinity,
): Point[][] {
  const visited = new Uint8Array(map.length);
  const queue = new Int32Array(map.length);
  let queueLength = 0;
  const visitPixel = (index: number): void => {
    if (visited[index] || !isSet(map[index])) return;
    visited[index] = 1;
    queue[queueLength++] = index;
  };
  const components: Point[][] = [];
  for (let seed = 0; seed < map.length; seed++) {
    queueLength = 0;
    visitPixel(seed);
    for (let head = 0; head < queueLength; head++) {
      const index = queue[head];
      if (index % mapWidth > 0) visitPixel(index - 1);
      if (index % mapWidth < mapWidth - 1) visitPixel(index + 1);
      if (index >= mapWidth) visitPixel(index - mapWidth);
      if (index + mapWidth < map.length) visitPixel(index + mapWidth);
    }
    if (queueLength < MIN_PIXEL_COUNT || queueLength > maxPixelCount) continue;
    components.push(
      Array.from(queue.subarray(0, queueLength), (index) => ({
        x: index % mapWidth,
        y: Math.floor(index / mapWidth),
      })),
    );
  }
  return components;
}
