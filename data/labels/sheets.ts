/** The geometry of common pre-cut label sheets. Lengths are in points, from the top left. */

export type Paper = 'a4' | 'letter';

export type LabelSize = 'small' | 'large';

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

export interface LabelSheet {
  /** The label's size and the product that has this layout, for the user. */
  description: string;
  page: Size;
  label: Size;
  columnCount: number;
  rowCount: number;
  columnGap: number;
  fontSize: number;
}

const INCH = 72;
const MILLIMETRE = INCH / 25.4;

const A4_PAGE = { width: 210 * MILLIMETRE, height: 297 * MILLIMETRE };
const LETTER_PAGE = { width: 8.5 * INCH, height: 11 * INCH };

export const LABEL_SHEETS: Record<Paper, Record<LabelSize, LabelSheet>> = {
  a4: {
    small: {
      description: '63.5 × 38.1 mm, as Avery L7160',
      page: A4_PAGE,
      label: { width: 63.5 * MILLIMETRE, height: 38.1 * MILLIMETRE },
      columnCount: 3,
      rowCount: 7,
      columnGap: 2.5 * MILLIMETRE,
      fontSize: 11,
    },
    large: {
      description: '99.1 × 67.7 mm, as Avery L7165',
      page: A4_PAGE,
      label: { width: 99.1 * MILLIMETRE, height: 67.7 * MILLIMETRE },
      columnCount: 2,
      rowCount: 4,
      columnGap: 2.5 * MILLIMETRE,
      fontSize: 17,
    },
  },
  letter: {
    small: {
      description: '2⅝ × 1 in, as Avery 5160',
      page: LETTER_PAGE,
      label: { width: 2.625 * INCH, height: INCH },
      columnCount: 3,
      rowCount: 10,
      columnGap: 0.125 * INCH,
      fontSize: 10,
    },
    large: {
      description: '4 × 2 in, as Avery 5163',
      page: LETTER_PAGE,
      label: { width: 4 * INCH, height: 2 * INCH },
      columnCount: 2,
      rowCount: 5,
      columnGap: 0.1875 * INCH,
      fontSize: 16,
    },
  },
};

const LETTER_REGION = /-(US|CA|MX|PH|CL|CO|CR|GT|PA|PR|SV|VE)\b/;

export function getDefaultPaper(locale: string): Paper {
  return LETTER_REGION.test(locale) ? 'letter' : 'a4';
}

export function countLabelsPerPage({
  columnCount,
  rowCount,
}: LabelSheet): number {
  return columnCount * rowCount;
}

/** Returns the frame of the label at `index` on a page, counting along rows. The grid is centred. */
export function getLabelFrame(
  { page, label, columnCount, rowCount, columnGap }: LabelSheet,
  index: number,
): Frame {
  const columnPitch = label.width + columnGap;
  const leftMargin = (page.width - columnCount * columnPitch + columnGap) / 2;
  const topMargin = (page.height - rowCount * label.height) / 2;
  return {
    ...label,
    left: leftMargin + (index % columnCount) * columnPitch,
    top: topMargin + Math.floor(index / columnCount) * label.height,
  };
}
