import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '@app/theme';

import { Chip, ChipGroup } from '../Chip';
import { RowBody } from '../Row';

interface SuggestionRowProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

/** A line of chips under an input. Renders nothing without `suggestions`. */
export function SuggestionRow({
  suggestions,
  onSelect,
}: SuggestionRowProps): ReactNode {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <RowBody style={styles.row}>
      <ChipGroup scrollable style={styles.chips}>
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

const styles = StyleSheet.create({
  row: { paddingRight: 0 },
  chips: { paddingRight: metrics.margin },
});
