export interface Point {
  x: number;
  y: number;
}

/** A rectangle centred on (x, y), whose width runs `angle` radians clockwise from the x axis. */
export interface Region extends Point {
  width: number;
  height: number;
  angle: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts offsets from the centre, along the region's own axes, to image coordinates. */
export function getRegionPoint(region: Region, offsetX: number, offsetY: number): Point {
  const { x, y } = rotatePoint({ x: offsetX, y: offsetY }, region.angle);
  return { x: region.x + x, y: region.y + y };
}

/** Returns the same rectangle with its reading direction rotated clockwise. */
export function rotateRegion(region: Region, quarterTurnCount: number): Region {
  const { x, y, width, height } = region;
  const angle = region.angle + (quarterTurnCount * Math.PI) / 2;
  return quarterTurnCount % 2 === 0
    ? { x, y, width, height, angle }
    : { x, y, width: height, height: width, angle };
}

/** Returns the smallest region at `angle` that contains `points`. */
export function enclosePoints(points: Point[], angle: number): Region {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const x = point.x * cosine + point.y * sine;
    const y = point.y * cosine - point.x * sine;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle };
}

export function getCorners(region: Region): Point[] {
  return [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => getRegionPoint(region, x * region.width, y * region.height)),
  );
}

/** Returns the part between two offsets from the centre, which may lie outside the region. */
export function sliceRegion(region: Region, startOffset: number, endOffset: number): Region {
  const center = getRegionPoint(region, (startOffset + endOffset) / 2, 0);
  return { ...center, width: endOffset - startOffset, height: region.height, angle: region.angle };
}

/** The inverse of `getRegionPoint`. */
export function getRegionOffset(region: Region, point: Point): Point {
  return rotatePoint({ x: point.x - region.x, y: point.y - region.y }, -region.angle);
}

export function getImageRegion({ width, height }: Pick<Region, 'width' | 'height'>): Region {
  return { x: width / 2, y: height / 2, width, height, angle: 0 };
}
