import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { TextInput, View } from 'react-native';

import type {
  CachedImageProps,
  DatePickerProps,
  ScannerViewProps,
} from '@app/services/types';
import type { FakeServiceOptions, FakeServices } from '@dev/fakes';
import { createFakeServices } from '@dev/fakes';

/** Found by its label or by `getByTestId(source.uri)`; fires `load` and `error`. */
function TestImage({ source, ...props }: CachedImageProps): ReactElement {
  const isAccessible = props.accessibilityLabel !== undefined;
  return (
    <View {...props} accessible={isAccessible} role="img" testID={source.uri} />
  );
}

/** `changeText` on the input labelled "Calendar" chooses a day. */
function TestDatePicker({
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      accessibilityLabel="Calendar"
      value={value ?? ''}
      onChangeText={day => {
        onChange(day);
        onClose();
      }}
    />
  );
}

/** The fakes, with views that a screen test can query. */
export function createScreenServices(
  options?: FakeServiceOptions,
): FakeServices {
  const services = createFakeServices(options);

  function TestScannerView({ onScan, style }: ScannerViewProps): ReactElement {
    useEffect(() => services.scanner.codes.subscribe(onScan), [onScan]);
    return <View testID="scanner" style={style} />;
  }

  return {
    ...services,
    DatePicker: TestDatePicker,
    images: { ...services.images, CachedImage: TestImage },
    scanner: { ...services.scanner, ScannerView: TestScannerView },
  };
}
