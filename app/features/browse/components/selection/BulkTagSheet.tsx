import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, Watch } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  FormInputRow,
  SuggestionRow,
} from '@app/components';
import { useServices } from '@app/services';
import {
  canHaveTag,
  draftTagAddition,
  draftTagRemoval,
} from '@data/edits/bulkDrafts';
import { LIMITS } from '@data/limits';
import { formatQuantity } from '@data/numbers';
import { tagSchema } from '@data/schemas/item';
import { suggestTags } from '@data/suggestions';
import { countTags } from '@data/tags';

import { describeItems } from '../../itemText';
import { FormSheet } from '../FormSheet';
import type { BulkSheetProps } from './bulkSheetProps';

const resolver = zodResolver(z.object({ tag: tagSchema }));

const REMOVABLE_TAG_COUNT = 40;

/** Adds a tag to the selected items, or removes one from them. */
export function BulkTagSheet({
  content,
  items,
  onSave,
  onClose,
}: BulkSheetProps): ReactNode {
  const { locale } = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { tag: '' },
  });
  const currentTags = countTags(items).slice(0, REMOVABLE_TAG_COUNT);
  const formatItemCount = (count: number): string =>
    formatQuantity(count, 'item', locale);

  const addTag = handleSubmit(({ tag }) => {
    const skippedCount = items.filter(item => !canHaveTag(item, tag)).length;
    const message = `Tagged ${formatItemCount(items.length - skippedCount)} “${tag}”`;
    onSave(
      draftTagAddition(items, tag),
      skippedCount === 0
        ? message
        : `${message}. Skipped ${formatItemCount(skippedCount)} with ${LIMITS.tagsPerItem} tags already.`,
    );
  });

  function removeTag(tag: string, itemCount: number): void {
    onSave(
      draftTagRemoval(items, tag),
      `Removed “${tag}” from ${formatItemCount(itemCount)}`,
    );
  }

  return (
    <FormSheet
      title={`Tag ${describeItems(items, locale)}`}
      buttons={<Button title="Add tag" onPress={() => void addTag()} />}
      afterButtons={
        currentTags.length > 0 && (
          <Card title="Or remove a tag" padded>
            <ChipGroup>
              {currentTags.map(({ tag, itemCount }) => (
                <Chip
                  key={tag}
                  label={tag}
                  onRemove={() => removeTag(tag, itemCount)}
                />
              ))}
            </ChipGroup>
          </Card>
        )
      }
      onClose={onClose}
    >
      <Card>
        <FormInputRow
          control={control}
          name="tag"
          label="Tag name"
          placeholder="Type a tag"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => void addTag()}
        />
        <Watch
          control={control}
          name="tag"
          render={typedTag => (
            <SuggestionRow
              suggestions={suggestTags(content, typedTag, [typedTag])}
              onSelect={tag => setValue('tag', tag, { shouldValidate: true })}
            />
          )}
        />
      </Card>
    </FormSheet>
  );
}
