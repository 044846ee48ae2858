import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, OptionRow, PickerRow, Sheet } from '@app/components';
import { useViewPreferences } from '@app/features/sync/hooks';
import { listFields } from '@data/fields';
import type { CollectionContent, FieldType } from '@data/model';
import type { ItemSort } from '@data/sorting';

interface SortKey {
  id: string;
  label: string;
  type: FieldType;
}

const NAME_KEY: SortKey = { id: 'name', label: 'Name', type: 'string' };
const DESCRIPTION_KEY: SortKey = {
  id: 'description',
  label: 'Description',
  type: 'string',
};

const DIRECTIONS = ['ascending', 'descending'] as const;

const DIRECTION_LABELS: Record<
  FieldType,
  Record<ItemSort['direction'], string>
> = {
  string: { ascending: 'A to Z', descending: 'Z to A' },
  number: { ascending: 'Lowest first', descending: 'Highest first' },
  date: { ascending: 'Earliest first', descending: 'Latest first' },
};

/** Shows the collection's remembered sort, and opens the sheet that changes it. */
export function SortButton({
  content,
}: {
  content: CollectionContent;
}): ReactNode {
  const [{ sort }, updatePreferences] = useViewPreferences(
    content.collection.id,
  );
  const [isOpen, setIsOpen] = useState(false);
  const sortKeys = [NAME_KEY, DESCRIPTION_KEY, ...listFields(content.fields)];
  const sortKey = sortKeys.find(({ id }) => id === sort.key) ?? NAME_KEY;
  const directionLabels = DIRECTION_LABELS[sortKey.type];

  return (
    <>
      <Button
        title={sortKey.label}
        aria-label={`Sort: ${sortKey.label}, ${directionLabels[sort.direction]}`}
        icon={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title="Sort items" onClose={() => setIsOpen(false)}>
          <Card>
            <PickerRow
              label="Sort by"
              choices={sortKeys.map(({ id, label }) => ({ value: id, label }))}
              value={sortKey.id}
              onChange={key => updatePreferences({ sort: { ...sort, key } })}
            />
          </Card>
          <Card footer="Items without a value come last.">
            {DIRECTIONS.map(direction => (
              <OptionRow
                key={direction}
                variant="form"
                title={directionLabels[direction]}
                isSelected={direction === sort.direction}
                onPress={() => {
                  updatePreferences({ sort: { ...sort, direction } });
                  setIsOpen(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: 150 } });
