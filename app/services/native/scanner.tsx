import type { ReactElement } from 'react';
import { Camera, CameraType } from 'react-native-camera-kit';

import type { Scanner, ScannerViewProps } from '../types';
import { requestCameraPermission } from './cameraPermission';

const SCAN_INTERVAL_MS = 500;

function ScannerView({ onScan, style }: ScannerViewProps): ReactElement {
  return (
    <Camera
      scanBarcode
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      style={style}
    />
  );
}

export const scanner: Scanner = {
  ScannerView,
  requestPermission: async () =>
    (await requestCameraPermission()) === 'granted' ? 'granted' : 'denied',
};
