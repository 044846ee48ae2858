import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@app/components';
import { ItemThumbnail } from '@app/features/photos/components';
import { useIsNarrowPhone } from '@app/hooks/useIsNarrowPhone';
import { useServices } from '@app/services';
import { useIsLargeText } from '@app/theme';
import { splitCountField } from '@data/counts';
import {
  formatListValue,
  formatRowValues,
  formatValue,
} from '@data/formatting';
import { findSnippet } from '@data/highlights';
import type { Field, Item, RowsById } from '@data/model';

import { CountStepper } from './CountStepper';
import { HighlightedText, TextSegments } from './HighlightedText';
import { ItemBadges } from './ItemBadges';
import { SelectionMark } from './selection/SelectionMark';

export interface ItemRowProps {
  item: Item;
  fields: RowsById<Field>;
  /** The item's collection, when the user may edit it. A count then gets a stepper. */
  editableCollectionId?: string;
  /** The container path, for a list that spans containers. */
  path?: string;
  /** Search terms to highlight, from `parseQuery`. */
  terms?: readonly string[];
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress?: (item: Item) => void;
  onLongPress?: (item: Item) => void;
}

/** The lines under the name: the text that matched a search, the list-visible values, and the path. */
function ItemDetails({
  item,
  fields,
  path,
  terms,
  valuesText,
}: Pick<ItemRowProps, 'item' | 'fields' | 'path' | 'terms'> & {
  valuesText: string;
}): ReactNode {
  const snippet = terms?.length ? findSnippet(item, fields, terms) : undefined;
  const snippetText = snippet?.segments.map(({ text }) => text).join('');
  const isMatchInValues =
    snippetText !== undefined && valuesText.includes(snippetText);
  return (
    <>
      {snippet && !isMatchInValues && (
        <Text variant="subtitle" color="secondaryText" numberOfLines={2}>
          {snippet.field && `${snippet.field.label}: `}
          <TextSegments segments={snippet.segments} />
        </Text>
      )}
      {valuesText !== '' && (
        <Text variant="subtitle" color="secondaryText" numberOfLines={3}>
          <HighlightedText
            text={valuesText}
            terms={isMatchInValues ? terms : undefined}
          />
        </Text>
      )}
      {path !== undefined && (
        <Text variant="subtitle" color="secondaryText" numberOfLines={2}>
          {path}
        </Text>
      )}
    </>
  );
}

function FieldLabel({ field }: { field: Field }): ReactNode {
  return (
    <Text
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.fieldLabel}
    >
      {field.label}
    </Text>
  );
}

/** The label of a number without a unit goes under it, so that a long label cannot truncate the number. */
function TrailingValue({
  item,
  field,
}: {
  item: Item;
  field: Field;
}): ReactNode {
  const { locale } = useServices();
  const value = item.values[field.id];
  const valueText = formatValue(field, value, locale);
  const needsLabel = formatListValue(field, value, locale) !== valueText;
  return (
    <>
      <Text weight="500" tabular>
        {valueText}
      </Text>
      {needsLabel && <FieldLabel field={field} />}
    </>
  );
}

/** Memoized: with stable callbacks, an edit re-renders only the row of the edited item. */
export const ItemRow = memo(function ItemRow({
  item,
  fields,
  editableCollectionId,
  path,
  terms,
  isSelected,
  onPress,
  onLongPress,
}: ItemRowProps): ReactNode {
  const { locale } = useServices();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowPhone();
  const isCheckbox = isSelected !== undefined;
  const split =
    editableCollectionId && !isCheckbox ? splitCountField(fields) : null;
  const { trailingField, trailingText, subtitleTexts } = formatRowValues(
    item,
    split?.otherFields ?? fields,
    locale,
  );
  // A stepper takes the right side, and the number that was there joins the subtitle.
  const valueTexts = split ? [trailingText, ...subtitleTexts] : subtitleTexts;
  const isRightSideFree = !split && trailingText === '';
  const badges = <ItemBadges item={item} fields={fields} />;

  return (
    <Row
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      testID="item-row"
      title={<HighlightedText text={item.name} terms={terms} />}
      leading={
        <>
          {isCheckbox && <SelectionMark isSelected={isSelected} />}
          <ItemThumbnail item={item} />
        </>
      }
      trailing={
        !split && (
          <View style={!isLargeText && styles.trailing}>
            {isRightSideFree
              ? badges
              : trailingField && (
                  <TrailingValue item={item} field={trailingField} />
                )}
          </View>
        )
      }
      wrapsAccessory={isNarrow && split !== null}
      accessory={
        split &&
        editableCollectionId && (
          <View
            style={[
              styles.stepper,
              (isLargeText || isNarrow) && styles.wideStepper,
            ]}
          >
            <CountStepper
              collectionId={editableCollectionId}
              item={item}
              field={split.countField}
            />
            <FieldLabel field={split.countField} />
          </View>
        )
      }
      onPress={onPress && (() => onPress(item))}
      onLongPress={onLongPress && (() => onLongPress(item))}
    >
      <ItemDetails
        item={item}
        fields={fields}
        path={path}
        terms={terms}
        valuesText={valueTexts.filter(Boolean).join(' · ')}
      />
      {!isRightSideFree && badges}
    </Row>
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  stepper: { alignItems: 'center', paddingBottom: 4 },
  wideStepper: { flexDirection: 'row-reverse', gap: 8 },
  fieldLabel: { maxWidth: 100, marginTop: -1, fontSize: 11 },
});
