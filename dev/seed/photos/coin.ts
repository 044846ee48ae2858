import { PNG } from 'pngjs';

import { drawDigits } from '@dev/seed/photos/digits';
import { getPolarPoint, Relief, traceArc } from '@dev/seed/photos/relief';

type Color = readonly [red: number, green: number, blue: number];

const METALS = {
  gold: { shadow: [120, 78, 14], light: [255, 228, 140], cloth: [43, 41, 50] },
  silver: { shadow: [78, 86, 98], light: [244, 247, 251], cloth: [34, 49, 63] },
  copper: { shadow: [92, 42, 20], light: [246, 178, 132], cloth: [43, 56, 50] },
} satisfies Record<string, Record<string, Color>>;

export type Metal = keyof typeof METALS;

export interface CoinDesign {
  /** The face value on the obverse, or the year on the reverse. */
  digits: string;
  metal: Metal;
  side: 'obverse' | 'reverse';
}

const WIDTH = 1000;
const HEIGHT = 750;
const RADIUS = 270;
const SHADOW_OFFSET = 12;
const SHADOW_BLUR = 22;

function clampValue(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function drawWreath(relief: Relief): void {
  for (const direction of [-1, 1]) {
    for (let degrees = 10; degrees <= 140; degrees += 14) {
      const angle = 90 + direction * degrees;
      const stem = getPolarPoint(0.66, angle);
      for (const tipRadius of [0.57, 0.75]) {
        const tip = getPolarPoint(tipRadius, angle + direction * 13);
        relief.drawStroke([stem, tip], 0.034, 0.008);
      }
    }
  }
}

function drawRelief({ digits, side }: CoinDesign): Relief {
  const relief = new Relief(RADIUS);
  relief.drawStroke(traceArc([0, 0], [0.955, 0.955], 0, 360), 0.04);
  for (let degrees = 0; degrees < 360; degrees += 5) {
    relief.drawDot(getPolarPoint(0.86, degrees), 0.018);
  }
  if (side === 'obverse') {
    drawDigits(relief, digits, [0, 0], [1.25, 0.74]);
  } else {
    drawWreath(relief);
    drawDigits(relief, digits, [0, 0], [0.92, 0.34]);
  }
  return relief;
}

/** Returns the metal's brightness from 0 to 1, lit from the top left. */
function getBrightness(relief: Relief, x: number, y: number): number {
  const slope = relief.getHeight(x + 1, y + 1) - relief.getHeight(x - 1, y - 1);
  const sheen = 0.05 * Math.cos(2 * Math.atan2(y, x) + 1.2);
  const distance = Math.hypot(x, y) / RADIUS;
  return clampValue(
    0.66 - (0.16 * (x + y)) / RADIUS + sheen * distance + 0.16 * RADIUS * slope,
  );
}

/** Returns a PNG file of a coin on a dark cloth. */
export function drawCoinPhoto(design: CoinDesign): Buffer {
  const { shadow, light, cloth } = METALS[design.metal];
  const relief = drawRelief(design);
  const png = new PNG({ width: WIDTH, height: HEIGHT });
  png.data.fill(255);

  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const x = (index % WIDTH) - WIDTH / 2;
    const y = Math.floor(index / WIDTH) - HEIGHT / 2;
    const coverage = clampValue(RADIUS - Math.sqrt(x * x + y * y));
    const brightness = coverage > 0 ? getBrightness(relief, x, y) : 0;
    const shadowDistance = Math.sqrt(
      (x - SHADOW_OFFSET) ** 2 + (y - SHADOW_OFFSET) ** 2,
    );
    const clothBrightness =
      1 - 0.5 * clampValue(0.5 + (RADIUS - shadowDistance) / SHADOW_BLUR);
    for (const channel of [0, 1, 2] as const) {
      const metal =
        shadow[channel] + (light[channel] - shadow[channel]) * brightness;
      png.data[4 * index + channel] =
        metal * coverage + cloth[channel] * clothBrightness * (1 - coverage);
    }
  }
  return PNG.sync.write(png, { colorType: 2, filterType: 1 });
}
