import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  type ScanBarcode,
  useBarcodeScanner,
} from '@app/features/labels/hooks/useBarcodeScanner';
import { getLinkDestination } from '@app/navigation/links';
import { parseLink } from '@data/links';

/**
 * Returns the scanner, which the caller renders, and a function that opens it.
 * A Stowbook label opens its screen, and any other code goes to that function's callback.
 */
export function useScanSearch(): [ReactNode, ScanBarcode] {
  const navigation = useNavigation();
  const [scanner, scanBarcode] = useBarcodeScanner();

  function scanCode(onBarcode: (code: string) => void): void {
    scanBarcode(code => {
      const target = parseLink(code);
      if (target) {
        const { name, params } = getLinkDestination(target);
        navigation.dispatch(StackActions.push(name, params));
      } else {
        onBarcode(code);
      }
    });
  }

  return [scanner, scanCode];
}
