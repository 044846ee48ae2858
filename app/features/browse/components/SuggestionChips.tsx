import type { ReactNode } from 'react';

import { Chip, ChipGroup, RowBody } from '@app/components';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

/** A card row of earlier values, under their input. */
export function SuggestionChips({
  suggestions,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <RowBody>
      <ChipGroup scrollable>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipGroup>
    </RowBody>
  );
}
