import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStylesHook, metrics } from '@app/theme';
import { lightPalette } from '@app/theme/palette';
import type { Label } from '@data/labels/labels';
import { getLabelLayout } from '@data/labels/layout';
import { createQrCode } from '@data/labels/qrCode';
import type { Frame, LabelSheet } from '@data/labels/sheets';

import { LabelText } from './LabelText';

const MAXIMUM_WIDTH = 290;

export function LabelPreview({
  label,
  sheet,
}: {
  label: Label;
  sheet: LabelSheet;
}): ReactNode {
  const styles = useStyles();
  const width = Math.min(
    MAXIMUM_WIDTH,
    useWindowDimensions().width - 2 * metrics.margin,
  );
  const scale = width / sheet.label.width;
  const layout = getLabelLayout(sheet, label);
  const { size, runs } = createQrCode(label.link);
  const codePath = runs
    .map(
      ({ column, row, length }) => `M${column} ${row}h${length}v1h-${length}z`,
    )
    .join('');

  function scaleFrame(frame: Frame): Frame {
    return {
      left: frame.left * scale,
      top: frame.top * scale,
      width: frame.width * scale,
      height: frame.height * scale,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Label for ${label.title}`}
      style={[styles.label, { width, height: sheet.label.height * scale }]}
    >
      <View style={[styles.part, scaleFrame(layout.codeFrame)]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
          <Path d={codePath} fill={lightPalette.text} />
        </Svg>
      </View>
      <View style={[styles.part, scaleFrame(layout.textFrame)]}>
        <LabelText label={label} layout={layout} scale={scale} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  label: {
    alignSelf: 'center',
    marginTop: 8,
    marginBottom: metrics.cardGap,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: 10,
    backgroundColor: lightPalette.surface,
  },
  part: { position: 'absolute' },
}));
