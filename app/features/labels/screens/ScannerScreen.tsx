import { CommonActions } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { getLinkDestination } from '@app/navigation/links';
import type { ScreenProps } from '@app/navigation/types';
import { parseLink } from '@data/links';

import { ScannerPanel } from '../components/ScannerPanel';

/** Opens the container or the item whose label is scanned. */
export function ScannerScreen({
  navigation,
}: ScreenProps<'Scanner'>): ReactNode {
  const [hasUnknownCode, setHasUnknownCode] = useState(false);

  function openLabel(code: string): void {
    const target = parseLink(code);
    if (!target) {
      setHasUnknownCode(true);
    } else if (navigation.isFocused()) {
      const { name, params } = getLinkDestination(target);
      navigation.dispatch(CommonActions.navigate(name, params));
    }
  }

  return (
    <ScannerPanel
      title="Scan a label"
      hint={
        hasUnknownCode
          ? "That isn't a Stowbook label. To find a barcode, scan it from a collection's search."
          : 'Point the camera at a Stowbook label.'
      }
      onScan={openLabel}
      onClose={() => navigation.goBack()}
    />
  );
}
