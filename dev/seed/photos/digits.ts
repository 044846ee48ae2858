import { type Point, type Relief, traceArc } from '@dev/seed/photos/relief';

const SIX: Point[] = [
  [0.25, -1],
  ...traceArc([0, 0.42], [0.56, 0.58], 210, -150),
];

/** One stroke for each digit, from -1 to 1 in height. */
// prettier-ignore
const DIGIT_STROKES: Record<string, Point[]> = {
  0: traceArc([0, 0], [0.56, 1], 0, 360),
  1: [[-0.35, -0.65], [0.12, -1], [0.12, 1]],
  2: [...traceArc([0, -0.48], [0.52, 0.52], 190, 400), [-0.52, 1], [0.56, 1]],
  3: [...traceArc([0, -0.54], [0.48, 0.46], 205, 450), ...traceArc([0, 0.46], [0.56, 0.54], 270, 515)],
  4: [[0.3, 1], [0.3, -1], [-0.6, 0.48], [0.62, 0.48]],
  5: [[0.46, -1], [-0.34, -1], ...traceArc([-0.02, 0.38], [0.58, 0.62], 226, 510)],
  6: SIX,
  7: [[-0.55, -1], [0.55, -1], [-0.15, 1]],
  8: [...traceArc([0, -0.55], [0.45, 0.45], 90, 450), ...traceArc([0, 0.45], [0.56, 0.55], -90, 270)],
  9: SIX.map(([x, y]) => [-x, -y]),
};

const DIGIT_ADVANCE = 1.65;
const STROKE_RADIUS = 0.19;

/** Raises `digits` around `center`, shrinking them to fit `maxSize`. */
export function drawDigits(
  relief: Relief,
  digits: string,
  [centerX, centerY]: Point,
  [maxWidth, maxHeight]: Point,
): void {
  const scale = Math.min(
    maxHeight / 2,
    maxWidth / (digits.length * DIGIT_ADVANCE),
  );
  [...digits].forEach((digit, index) => {
    const offset = (index - (digits.length - 1) / 2) * DIGIT_ADVANCE;
    const points = (DIGIT_STROKES[digit] ?? []).map(([x, y]): Point => [
      centerX + (x + offset) * scale,
      centerY + y * scale,
    ]);
    relief.drawStroke(points, STROKE_RADIUS * scale);
  });
}
