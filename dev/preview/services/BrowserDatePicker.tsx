import type { ReactElement } from 'react';

import type { DatePickerProps } from '@app/services/types';

export function BrowserDatePicker({
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value ?? ''}
      style={{ margin: 16, padding: 12, fontSize: 17 }}
      onChange={({ target }) => {
        if (target.value) {
          onChange(target.value);
          onClose();
        }
      }}
    />
  );
}
