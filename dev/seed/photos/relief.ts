/** A point in coin units: the centre is [0, 0], the radius is 1, and y points down. */
export type Point = readonly [x: number, y: number];

/** A height map of a coin's face. */
export class Relief {
  private readonly heights: Float32Array;
  private readonly edgePixels: number;

  constructor(private readonly radiusPixels: number) {
    this.edgePixels = 2 * radiusPixels + 1;
    this.heights = new Float32Array(this.edgePixels ** 2);
  }

  /** `x` and `y` are pixels from the centre. */
  getHeight(x: number, y: number): number {
    return this.heights[this.getIndex(x, y)] ?? 0;
  }

  /** Raises a dome of `radius` coin units. */
  drawDot([centerX, centerY]: Point, radius: number): void {
    const scale = this.radiusPixels;
    const reach = Math.ceil(radius * scale) + 1;
    const originX = Math.round(centerX * scale);
    const originY = Math.round(centerY * scale);
    for (let y = originY - reach; y <= originY + reach; y++) {
      for (let x = originX - reach; x <= originX + reach; x++) {
        const squaredDistance =
          (x / scale - centerX) ** 2 + (y / scale - centerY) ** 2;
        const height = radius * (1 - squaredDistance / radius ** 2);
        if (height > this.getHeight(x, y)) {
          this.heights[this.getIndex(x, y)] = height;
        }
      }
    }
  }

  /** Raises a ridge through `points`, tapering from `radius` to `endRadius`. */
  drawStroke(
    points: readonly Point[],
    radius: number,
    endRadius = radius,
  ): void {
    points.slice(1).forEach(([endX, endY], index) => {
      const [startX, startY] = points[index] ?? [endX, endY];
      const stepCount = Math.ceil(
        Math.hypot(endX - startX, endY - startY) * this.radiusPixels * 0.5,
      );
      for (let step = 0; step < stepCount; step++) {
        const fraction = step / stepCount;
        const progress = (index + fraction) / (points.length - 1);
        this.drawDot(
          [
            startX + (endX - startX) * fraction,
            startY + (endY - startY) * fraction,
          ],
          radius + (endRadius - radius) * progress,
        );
      }
    });
  }

  private getIndex(x: number, y: number): number {
    return (y + this.radiusPixels) * this.edgePixels + x + this.radiusPixels;
  }
}

export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

/** Returns points on an ellipse. Angles run clockwise from the right. */
export function traceArc(
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  startDegrees: number,
  endDegrees: number,
): Point[] {
  const stepCount = Math.ceil(Math.abs(endDegrees - startDegrees) / 4);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const [x, y] = getPolarPoint(
      1,
      startDegrees + ((endDegrees - startDegrees) * step) / stepCount,
    );
    return [centerX + x * radiusX, centerY + y * radiusY];
  });
}
