import type { ReactNode } from 'react';

import { Button, EmptyState } from '@app/components';

interface NoResultsProps {
  /** Whether a query, a tag or a filter applies. */
  isNarrowed: boolean;
  onClearFilters?: () => void;
}

export function NoResults({
  isNarrowed,
  onClearFilters,
}: NoResultsProps): ReactNode {
  if (!isNarrowed) {
    return (
      <EmptyState
        icon="cube-outline"
        tint="gray"
        title="No items yet"
        message="Items from every container show here."
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      tint="gray"
      title="No results"
      message={
        onClearFilters
          ? 'Nothing matches all of these filters.'
          : 'Check the spelling, or try fewer words.'
      }
    >
      {onClearFilters && (
        <Button
          title="Clear filters"
          variant="secondary"
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}
