import { useCallback, useState } from 'react';

import type { Container, RowsById } from '@data/model';
import { getPath } from '@data/tree';

export interface TreeExpansion {
  isExpanded: (containerId: string) => boolean;
  toggleExpansion: (containerId: string) => void;
}

/** Tracks the expanded containers. A change of `selectedId` expands its ancestors. */
export function useTreeExpansion(
  containers: RowsById<Container>,
  selectedId: string | null,
  isInitiallyExpanded: boolean,
): TreeExpansion {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const [revealedId, setRevealedId] = useState<string | null>(null);

  if (selectedId !== revealedId) {
    const ancestors = getPath(containers, selectedId).slice(0, -1);
    setRevealedId(selectedId);
    setOverrides({
      ...overrides,
      ...Object.fromEntries(ancestors.map(({ id }) => [id, true])),
    });
  }

  const isExpanded = useCallback(
    (containerId: string) => overrides[containerId] ?? isInitiallyExpanded,
    [isInitiallyExpanded, overrides],
  );
  const toggleExpansion = useCallback(
    (containerId: string) =>
      setOverrides(current => ({
        ...current,
        [containerId]: !(current[containerId] ?? isInitiallyExpanded),
      })),
    [isInitiallyExpanded],
  );
  return { isExpanded, toggleExpansion };
}
