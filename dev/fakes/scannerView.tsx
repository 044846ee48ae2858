import type { ComponentType, ReactElement } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { ScannerViewProps } from '@app/services/types';

import type { FakeScanner } from './system';

/** A dark camera view that reports the codes emitted by `scanner.codes`. */
export function createScannerView(
  scanner: FakeScanner,
): ComponentType<ScannerViewProps> {
  return function FakeScannerView({ onScan, style }): ReactElement {
    useEffect(() => scanner.codes.subscribe(onScan), [onScan]);
    return (
      <View testID="scanner" style={[{ backgroundColor: '#222222' }, style]} />
    );
  };
}
