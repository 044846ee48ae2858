/** Where the code and the text sit inside one label. The PDF and the screen share it. */
import { countCodePoints } from '@data/text';

import type { Label } from './labels';
import type { Frame, LabelSheet } from './sheets';

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  maximumLineCount: number;
}

export interface LabelLayout {
  codeFrame: Frame;
  textFrame: Frame;
  titleStyle: TextStyle;
  subtitleStyle: TextStyle;
}

const LINE_SPACING = 1.25;
/** A title such as "Box 17" is enlarged, to be read from across a room. */
const SHORT_TITLE_LENGTH = 7;

function createTextStyle(fontSize: number, height: number): TextStyle {
  const lineHeight = fontSize * LINE_SPACING;
  return {
    fontSize,
    lineHeight,
    maximumLineCount: Math.floor(height / lineHeight),
  };
}

export function getLabelLayout(
  { label: { width, height }, fontSize }: LabelSheet,
  { title }: Label,
): LabelLayout {
  // The padding is also the code's quiet zone.
  const padding = Math.min(height * 0.1, width * 0.05);
  const innerHeight = height - 2 * padding;
  const codeSize = Math.min(innerHeight, width * 0.4);
  const textLeft = codeSize + 2 * padding;
  const titleSize =
    countCodePoints(title) <= SHORT_TITLE_LENGTH ? fontSize * 1.7 : fontSize;
  return {
    codeFrame: {
      left: padding,
      top: (height - codeSize) / 2,
      width: codeSize,
      height: codeSize,
    },
    textFrame: {
      left: textLeft,
      top: padding,
      width: width - textLeft - padding,
      height: innerHeight,
    },
    titleStyle: createTextStyle(titleSize, innerHeight * 0.66),
    subtitleStyle: createTextStyle(fontSize * 0.72, innerHeight * 0.34),
  };
}
