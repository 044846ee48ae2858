import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { lightPalette } from '@app/theme/palette';
import type { Label } from '@data/labels/labels';
import type { LabelLayout, TextStyle } from '@data/labels/layout';

interface LabelTextProps {
  label: Label;
  layout: LabelLayout;
  /** Screen points for each printed point. */
  scale: number;
}

/** A label's text frame as it prints: black on white, whatever the theme and the text size. */
export function LabelText({ label, layout, scale }: LabelTextProps): ReactNode {
  function renderText(
    text: string,
    style: TextStyle,
    fontWeight: '400' | '700',
  ): ReactNode {
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={style.maximumLineCount}
        style={[
          styles.text,
          {
            fontSize: style.fontSize * scale,
            lineHeight: style.lineHeight * scale,
            fontWeight,
          },
        ]}
      >
        {text}
      </Text>
    );
  }

  const { width, height } = layout.textFrame;
  return (
    <View
      style={[styles.frame, { width: width * scale, height: height * scale }]}
    >
      {renderText(label.title, layout.titleStyle, '700')}
      {renderText(label.subtitle, layout.subtitleStyle, '400')}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', backgroundColor: lightPalette.surface },
  text: { color: lightPalette.text },
});
