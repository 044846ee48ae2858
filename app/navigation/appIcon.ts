/** The app icon, for the start-up screen and for `npm run generate:icons`. */

export const LAUNCH_ICON_POINTS = 96;

const BACKGROUND_COLOR = '#1A5FD0';

/** On an adaptive icon's 108-unit canvas, of which the central 72 are visible. */
export const BOX_PATH = [
  // Lid
  'M36.5,36 h35 a1.5,1.5 0 0 1 1.5,1.5 v6 a1.5,1.5 0 0 1 -1.5,1.5 h-35',
  'a1.5,1.5 0 0 1 -1.5,-1.5 v-6 a1.5,1.5 0 0 1 1.5,-1.5 z',
  // Body
  'M37.5,47.5 h33 v22 a2.5,2.5 0 0 1 -2.5,2.5 h-28 a2.5,2.5 0 0 1 -2.5,-2.5 z',
  // Handle, cut out of the body
  'M49.5,52.5 h9 a2,2 0 0 1 0,4 h-9 a2,2 0 0 1 0,-4 z',
].join(' ');

/** Returns an SVG document. `cornerRadius` is in the units of `BOX_PATH`. */
export function drawAppIcon(size: number, cornerRadius = 16): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72" width="${size}" height="${size}">
    <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>
    <path d="${BOX_PATH}" fill="#FFFFFF" fill-rule="evenodd"/>
  </svg>`;
}
