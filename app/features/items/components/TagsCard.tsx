import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Card,
  Chip,
  ChipGroup,
  RowBody,
  SuggestionRow,
  TextInput,
} from '@app/components';
import { metrics } from '@app/theme';
import type { CollectionContent } from '@data/model';
import {
  type ItemForm,
  tagsSchema,
  type ValidItemForm,
} from '@data/schemas/item';
import { suggestTags } from '@data/suggestions';

interface TagsCardProps {
  control: Control<ItemForm, unknown, ValidItemForm>;
  content: CollectionContent;
}

/** The form's `tags` ends with the text being typed, so that Save includes it. The schema drops it when blank. */
export function TagsCard({ control, content }: TagsCardProps): ReactNode {
  const {
    field: { ref, value, onChange },
  } = useController({ control, name: 'tags' });
  const [typedText, setTypedText] = useState('');
  const chosenTags = typedText === '' ? value : value.slice(0, -1);
  const error = tagsSchema.safeParse(value).error?.issues[0]?.message;

  function changeTags(tags: string[], text: string): void {
    setTypedText(text);
    onChange(text === '' ? tags : [...tags, text]);
  }

  /** Returns false, and changes nothing, when the result would be invalid. */
  function addTags(texts: string[], remainingText = ''): boolean {
    const { data: tags } = tagsSchema.safeParse([...chosenTags, ...texts]);
    if (tags) {
      changeTags(tags, remainingText);
    }
    return tags !== undefined;
  }

  function handleTyping(text: string): void {
    const completedTexts = text.split(',');
    const remainingText = completedTexts.pop()?.trimStart();
    if (
      completedTexts.length === 0 ||
      !addTags(completedTexts, remainingText)
    ) {
      changeTags(chosenTags, text);
    }
  }

  function addSuggestion(tag: string): void {
    if (!addTags([tag])) {
      changeTags(chosenTags, tag);
    }
  }

  return (
    <Card title="Tags" error={error}>
      <RowBody>
        <ChipGroup style={styles.chips}>
          {chosenTags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              onRemove={() =>
                changeTags(
                  chosenTags.filter(other => other !== tag),
                  typedText,
                )
              }
            />
          ))}
          <TextInput
            ref={ref}
            aria-label="Add a tag"
            placeholder="Add a tag"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior={typedText === '' ? 'blurAndSubmit' : 'submit'}
            value={typedText}
            onChangeText={handleTyping}
            onSubmitEditing={() => addTags([typedText])}
            style={styles.input}
          />
        </ChipGroup>
      </RowBody>
      <SuggestionRow
        suggestions={suggestTags(content, typedText, chosenTags)}
        onSelect={addSuggestion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, paddingVertical: 10 },
  input: {
    flexGrow: 1,
    flexBasis: 100,
    minHeight: metrics.touchTarget,
    marginVertical: -7,
  },
});
