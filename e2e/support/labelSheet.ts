import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import sharp from 'sharp';

import {
  countLabelsPerPage,
  getLabelFrame,
  type LabelSheet,
} from '@data/labels/sheets';

export interface PrintedLabel {
  /** The content of its QR code; `undefined` for an empty label. */
  link: string | undefined;
  /** Whether anything is printed to the right of the code. */
  hasText: boolean;
}

/** 216 dots per inch, below any printer's resolution. */
const RENDER_SCALE = 3;

/** Renders each page of `pdf` as a PNG. */
async function renderPdf(pdf: Uint8Array): Promise<Buffer[]> {
  const library = await PDFiumLibrary.init();
  const images: Buffer[] = [];
  for (const page of (await library.loadDocument(pdf)).pages()) {
    const { data, width, height } = await page.render({
      scale: RENDER_SCALE,
      render: 'bitmap',
    });
    images.push(
      await sharp(data, { raw: { width, height, channels: 4 } })
        .png()
        .toBuffer(),
    );
  }
  library.destroy();
  return images;
}

async function readLabel(
  pageImage: Buffer,
  sheet: LabelSheet,
  index: number,
): Promise<PrintedLabel> {
  const toPixels = (points: number): number =>
    Math.round(points * RENDER_SCALE);
  const frame = getLabelFrame(sheet, index);
  const [width, height] = [toPixels(frame.width), toPixels(frame.height)];
  const region = {
    left: toPixels(frame.left),
    top: toPixels(frame.top),
    width,
    height,
  };
  const pixels = await sharp(pageImage).extract(region).raw().toBuffer();
  return {
    link: jsQR(new Uint8ClampedArray(pixels), width, height)?.data,
    hasText: pixels.some(
      (value, offset) => value < 128 && (offset / 4) % width > width / 2,
    ),
  };
}

/** Renders `pdf`, cuts it into the labels of `sheet`, and reads each. */
export async function readLabels(
  pdf: Uint8Array,
  sheet: LabelSheet,
): Promise<PrintedLabel[]> {
  const labels: PrintedLabel[] = [];
  for (const pageImage of await renderPdf(pdf)) {
    for (let index = 0; index < countLabelsPerPage(sheet); index++) {
      labels.push(await readLabel(pageImage, sheet, index));
    }
  }
  return labels;
}
