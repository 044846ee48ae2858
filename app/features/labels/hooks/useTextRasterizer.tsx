import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@app/services';
import type { TextRasterizer } from '@data/labels/LabelDocument';
import type { Label } from '@data/labels/labels';
import { getLabelLayout, type LabelLayout } from '@data/labels/layout';
import type { LabelSheet } from '@data/labels/sheets';

import { LabelText } from '../components/LabelText';

interface CaptureRequest {
  label: Label;
  /** From the sheet at the start of the task, which the user can change meanwhile. */
  layout: LabelLayout;
  resolve: (jpeg: Promise<string>) => void;
}

/** At a phone's pixel ratio of 2 or 3, this gives 288 or 432 dots per inch. */
const CAPTURE_SCALE = 2;

/** Returns an off-screen view, which the caller renders, and a function that captures a label's text in it. */
export function useTextRasterizer(
  sheet: LabelSheet,
): [ReactNode, TextRasterizer] {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<CaptureRequest>();

  async function captureView(): Promise<string> {
    // The layout event precedes the frame in which the native view is mounted.
    await new Promise(requestAnimationFrame);
    const view = viewRef.current;
    if (!view) {
      throw new Error('The label view was unmounted before its capture.');
    }
    try {
      return await viewCapture.captureJpeg(view);
    } finally {
      setRequest(undefined);
    }
  }

  const offscreenView = request && (
    <View aria-hidden style={styles.offscreen}>
      <View
        key={request.label.link}
        ref={viewRef}
        collapsable={false}
        onLayout={() => request.resolve(captureView())}
      >
        <LabelText
          label={request.label}
          layout={request.layout}
          scale={CAPTURE_SCALE}
        />
      </View>
    </View>
  );
  return [
    offscreenView,
    label =>
      new Promise(resolve =>
        setRequest({ label, layout: getLabelLayout(sheet, label), resolve }),
      ),
  ];
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, right: '100%' },
});
