import { useEffect, useState } from 'react';

import { useServices } from '@app/services';

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(
    () => clock.setTimeout(() => setDebouncedValue(value), delayMs),
    [clock, value, delayMs],
  );
  return debouncedValue;
}
