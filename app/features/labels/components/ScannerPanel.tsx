import { type ReactNode, useRef } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Bar, Button, CloseButton, EmptyState, Text } from '@app/components';
import { useServices } from '@app/services';
import { DarkThemeScope, metrics } from '@app/theme';
import { darkPalette } from '@app/theme/palette';

import { useCameraPermission } from '../hooks/useCameraPermission';

interface ScannerPanelProps {
  title: string;
  /** Tells the user what to scan. */
  hint: string;
  /** Called once for a code, however long it stays in view. */
  onScan: (code: string) => void;
  onClose: () => void;
}

const TARGET_SIZE = 230;

/** A full-screen camera view, or the explanation of a denied permission. */
export function ScannerPanel({
  title,
  hint,
  onScan,
  onClose,
}: ScannerPanelProps): ReactNode {
  const { crashReporter, haptics, scanner, systemSettings } = useServices();
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const lastCodeRef = useRef<string>(undefined);

  function handleScan(code: string): void {
    if (code !== lastCodeRef.current) {
      lastCodeRef.current = code;
      haptics.playEffect('selection');
      onScan(code);
    }
  }

  function openSettings(): void {
    systemSettings
      .openSettings()
      .catch((error: unknown) => crashReporter.captureError(error));
    onClose();
  }

  return (
    <DarkThemeScope>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.panel,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Bar
          title={title}
          leading={<CloseButton title="Close" onPress={onClose} />}
        />
        {permission === 'denied' ? (
          <EmptyState
            icon="camera-off-outline"
            tint="gray"
            title="Camera access is off"
            message="To scan codes, allow Stowbook to use the camera in Settings."
          >
            <Button title="Open settings" onPress={openSettings} />
          </EmptyState>
        ) : (
          <View style={styles.camera}>
            {permission === 'granted' && (
              <scanner.ScannerView
                onScan={handleScan}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View style={styles.target} />
            <Text
              aria-live="polite"
              align="center"
              weight="500"
              style={styles.hint}
            >
              {hint}
            </Text>
          </View>
        )}
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: darkPalette.background },
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: metrics.cardGap,
    padding: metrics.margin,
  },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderWidth: 3,
    borderColor: darkPalette.text,
    borderRadius: 24,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: metrics.margin,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: darkPalette.scrim,
  },
});
