import {
  type ReactNode,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { SearchField, type SearchFieldProps } from '@app/components';

interface QueryFieldProps extends Pick<
  SearchFieldProps,
  'autoFocus' | 'placeholder' | 'style'
> {
  initialQuery?: string;
  /** Called once the input shows `query`. Keystrokes that arrive while the results render are reported as one. */
  onQueryChange: (query: string) => void;
  /** Adds a scan button. The code that reaches `onCode` replaces the text. */
  onScan?: (onCode: (code: string) => void) => void;
}

/** A search field that holds its own text, so that a keystroke re-renders only the input. */
export function QueryField({
  initialQuery = '',
  onQueryChange,
  onScan,
  ...fieldProps
}: QueryFieldProps): ReactNode {
  const [text, setText] = useState(initialQuery);
  const deferredText = useDeferredValue(text);
  const reportQuery = useEffectEvent(onQueryChange);

  // The effect keeps the results out of the deferred render, which the next keystroke
  // can discard: FlashList mutates its state while it renders, and then reads missing rows.
  useEffect(() => {
    reportQuery(deferredText);
  }, [deferredText]);

  return (
    <SearchField
      {...fieldProps}
      value={text}
      onChangeText={setText}
      onScan={onScan && (() => onScan(setText))}
    />
  );
}
