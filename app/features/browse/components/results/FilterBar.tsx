import {
  type Dispatch,
  memo,
  type ReactNode,
  type SetStateAction,
  useCallback,
} from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, useDialogs } from '@app/components';
import { FIELD_TYPES } from '@app/features/fields/fieldTypes';
import { useSheet } from '@app/hooks/useSheet';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import { listFields } from '@data/fields';
import type { ItemFilter } from '@data/filters';
import type { CollectionContent, Field } from '@data/model';
import type { TagCount } from '@data/tags';

import { describeFilter } from '../../itemText';
import { RangeFilterSheet, ValueFilterSheet } from './FilterSheets';
import { TagFilterSheet } from './TagFilterSheet';

export interface Criteria {
  tags: readonly string[];
  filters: readonly ItemFilter[];
}

interface FilterBarProps {
  content: CollectionContent;
  /** The tags of the current results, so that no chip leads to an empty list. */
  tagCounts: readonly TagCount[];
  criteria: Criteria;
  onChange: Dispatch<SetStateAction<Criteria>>;
}

const TAG_CHIP_COUNT = 12;

/** A field has at most one filter. */
function getFilterKey(filter: ItemFilter): string {
  return filter.type === 'incomplete' ? filter.type : filter.fieldId;
}

const TagChip = memo(function TagChip({
  tag,
  isSelected,
  onToggle,
}: {
  tag: string;
  isSelected: boolean;
  onToggle: (tag: string) => void;
}): ReactNode {
  return (
    <Chip label={tag} isSelected={isSelected} onPress={() => onToggle(tag)} />
  );
});

/** One line of chips: the field filters, the chosen tags, and the tags that narrow the results further. */
export function FilterBar({
  content,
  tagCounts,
  criteria,
  onChange,
}: FilterBarProps): ReactNode {
  const { locale } = useServices();
  const { showMenu } = useDialogs();
  const [sheet, openSheet] = useSheet();
  const { tags, filters } = criteria;
  const fields = listFields(content.fields);
  const otherTags = tagCounts.filter(({ tag }) => !tags.includes(tag));
  const chipTags = tags.concat(
    otherTags.slice(0, TAG_CHIP_COUNT).map(({ tag }) => tag),
  );

  function listOtherFilters(filter: ItemFilter): ItemFilter[] {
    return filters.filter(
      other => getFilterKey(other) !== getFilterKey(filter),
    );
  }

  function addFilter(filter: ItemFilter): void {
    onChange({ tags, filters: [...listOtherFilters(filter), filter] });
  }

  const toggleTag = useCallback(
    (tag: string) =>
      onChange(current => ({
        ...current,
        tags: current.tags.includes(tag)
          ? current.tags.filter(other => other !== tag)
          : [...current.tags, tag],
      })),
    [onChange],
  );

  function openFilterSheet(field: Field): void {
    const FilterSheet =
      field.type === 'string' ? ValueFilterSheet : RangeFilterSheet;
    openSheet(close => (
      <FilterSheet
        content={content}
        field={field}
        onApply={filter => {
          close();
          addFilter(filter);
        }}
        onClose={close}
      />
    ));
  }

  function showFilterMenu(): void {
    showMenu({
      title: 'Filter by',
      actions: [
        ...fields.map(field => ({
          title: field.label,
          icon: FIELD_TYPES[field.type].icon,
          onPress: () => openFilterSheet(field),
        })),
        fields.some(field => field.mandatory) && {
          title: 'Incomplete items',
          subtitle: 'Missing a mandatory value',
          icon: 'alert-circle-outline',
          onPress: () => addFilter({ type: 'incomplete' }),
        },
      ],
    });
  }

  function openTagSheet(): void {
    openSheet(close => (
      <TagFilterSheet
        tagCounts={otherTags}
        onSelect={toggleTag}
        onClose={close}
      />
    ));
  }

  return (
    <>
      {/* A chosen tag moves to the start, so a new key scrolls there. */}
      <ChipGroup key={tags.length} scrollable style={styles.chips}>
        {fields.length > 0 && (
          <Chip label="Filter" icon="filter-variant" onPress={showFilterMenu} />
        )}
        {filters.map(filter => {
          const label = describeFilter(filter, content.fields, locale);
          const removeFilter = (): void =>
            onChange({ tags, filters: listOtherFilters(filter) });
          return (
            label && (
              <Chip
                key={getFilterKey(filter)}
                label={label}
                onRemove={removeFilter}
              />
            )
          );
        })}
        {chipTags.map(tag => (
          <TagChip
            key={tag}
            tag={tag}
            isSelected={tags.includes(tag)}
            onToggle={toggleTag}
          />
        ))}
        {otherTags.length > TAG_CHIP_COUNT && (
          <Chip label="More tags" icon="tag-outline" onPress={openTagSheet} />
        )}
      </ChipGroup>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: metrics.margin, paddingBottom: 14 },
});
