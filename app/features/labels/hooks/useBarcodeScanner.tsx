import { type ReactNode, useCallback } from 'react';
import { Keyboard } from 'react-native';

import { Overlay } from '@app/components';
import { useSheet } from '@app/hooks/useSheet';

import { ScannerPanel } from '../components/ScannerPanel';

export type ScanBarcode = (onScan: (code: string) => void) => void;

/** Returns the scanner, which the caller renders, and a stable function that opens it for one code. */
export function useBarcodeScanner(): [ReactNode, ScanBarcode] {
  const [overlay, openOverlay] = useSheet();
  const scanBarcode = useCallback<ScanBarcode>(
    onScan => {
      Keyboard.dismiss();
      openOverlay(close => (
        <Overlay label="Scanner" onClose={close}>
          <ScannerPanel
            title="Scan"
            hint="Point the camera at a barcode or a label."
            onClose={close}
            onScan={code => {
              close();
              onScan(code);
            }}
          />
        </Overlay>
      ));
    },
    [openOverlay],
  );
  return [overlay, scanBarcode];
}
