import { type ReactNode, useCallback, useState } from 'react';

export type OpenSheet = (renderSheet: (close: () => void) => ReactNode) => void;

/** Returns the open sheet, which the caller renders, and a stable function that opens one. */
export function useSheet(): [ReactNode, OpenSheet] {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const openSheet = useCallback<OpenSheet>(
    renderSheet => setSheet(renderSheet(() => setSheet(null))),
    [],
  );
  return [sheet, openSheet];
}
