import { COLLECTION_COLORS } from '@data/appearance';

import { darkPalette, getTint, lightPalette } from './palette';

function parseHexColor(color: string): number[] {
  return [1, 3, 5].map(start => parseInt(color.slice(start, start + 2), 16));
}

/** Returns the channels of the translucent `fill` drawn over `background`. */
function blendFill(fill: string, background: string): number[] {
  const channels = (fill.match(/[\d.]+/g) ?? []).map(Number);
  const alpha = channels[3] ?? 1;
  return parseHexColor(background).map(
    (value, index) => value * (1 - alpha) + (channels[index] ?? 0) * alpha,
  );
}

/** WCAG's relative luminance. */
function getLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map(value => value / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color: string, background: number[]): number {
  const luminances = [parseHexColor(color), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  { scheme: 'light', colors: lightPalette },
  { scheme: 'dark', colors: darkPalette },
])('the $scheme palette', ({ scheme, colors }) => {
  describe.each([
    'background',
    'sheetBackground',
    'surface',
    'raisedSurface',
  ] as const)('on %s', background => {
    it.each([
      'text',
      'secondaryText',
      'accent',
      'destructive',
      'warning',
      'success',
    ] as const)('gives %s a contrast of 4.5', text => {
      expect(
        getContrast(colors[text], parseHexColor(colors[background])),
      ).toBeGreaterThanOrEqual(4.5);
    });
  });

  it.each([
    ['secondaryText', 'fill'],
    ['accent', 'fill'],
    ['accent', 'accentFill'],
    ['warning', 'warningFill'],
    ['destructive', 'destructiveFill'],
  ] as const)('gives %s a contrast of 4.5 on %s', (text, fill) => {
    const contrasts = [
      colors.background,
      colors.sheetBackground,
      colors.surface,
      colors.raisedSurface,
    ].map(background =>
      getContrast(colors[text], blendFill(colors[fill], background)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it('has a distinct tint for each collection colour', () => {
    const tints = COLLECTION_COLORS.map(name =>
      getTint(name, scheme === 'dark'),
    );

    expect(new Set(tints).size).toBe(COLLECTION_COLORS.length);
  });
});

it('draws an unknown colour name as blue', () => {
  expect(getTint('constructor', false)).toBe(getTint('blue', false));
});
