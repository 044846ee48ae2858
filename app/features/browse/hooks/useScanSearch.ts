import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useBarcodeScanner } from '@app/features/labels/hooks/useBarcodeScanner';
import { getLinkDestination } from '@app/navigation/links';
import { parseLink } from '@data/links';

/**
 * Returns the scanner, which the caller renders, and a function that opens it.
 * A Stowbook label opens its screen, and any other code goes to `onBarcode`.
 */
export function useScanSearch(
  onBarcode: (code: string) => void,
): [ReactNode, () => void] {
  const navigation = useNavigation();
  const [scanner, scanBarcode] = useBarcodeScanner();

  function handleCode(code: string): void {
    const target = parseLink(code);
    if (target) {
      const { name, params } = getLinkDestination(target);
      navigation.dispatch(StackActions.push(name, params));
    } else {
      onBarcode(code);
    }
  }

  return [scanner, () => scanBarcode(handleCode)];
}
