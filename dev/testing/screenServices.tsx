import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type { CachedImageProps, DatePickerProps } from '@app/services/types';
import type { FakeServiceOptions, FakeServices } from '@dev/fakes';
import { createFakeServices } from '@dev/fakes';
import { createScannerView } from '@dev/fakes/scannerView';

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
  return {
    ...services,
    DatePicker: TestDatePicker,
    images: { ...services.images, CachedImage: TestImage },
    scanner: {
      ...services.scanner,
      ScannerView: createScannerView(services.scanner),
    },
  };
}
