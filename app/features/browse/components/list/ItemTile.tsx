import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@app/components';
import { ItemThumbnail } from '@app/features/photos/components';
import { useServices } from '@app/services';
import { createStylesHook, metrics } from '@app/theme';
import { formatRowValues } from '@data/formatting';

import { HighlightedText } from '../HighlightedText';
import { ItemBadges } from '../ItemBadges';
import type { ItemRowProps } from '../ItemRow';
import { SelectionMark } from '../selection/SelectionMark';

interface ItemTileProps extends Omit<
  ItemRowProps,
  'editableCollectionId' | 'path'
> {
  size: number;
}

/** An item in the photo grid. */
export const ItemTile = memo(function ItemTile({
  item,
  fields,
  terms,
  size,
  isSelected,
  onPress,
  onLongPress,
}: ItemTileProps): ReactNode {
  const styles = useStyles();
  const { locale } = useServices();
  const { trailingText, subtitleTexts } = formatRowValues(item, fields, locale);
  const valueText = trailingText || subtitleTexts[0];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      testID="item-tile"
      onPress={onPress && (() => onPress(item))}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={[styles.tile, { width: size }]}
    >
      <ItemThumbnail item={item} size={size} />
      <View style={styles.texts}>
        <Text
          variant="caption"
          weight="500"
          numberOfLines={2}
          style={styles.name}
        >
          <HighlightedText text={item.name} terms={terms} />
        </Text>
        {valueText ? (
          <Text
            variant="subtitle"
            color="secondaryText"
            numberOfLines={1}
            tabular
          >
            {valueText}
          </Text>
        ) : null}
        <ItemBadges item={item} fields={fields} />
      </View>
      {isSelected !== undefined && (
        <View style={styles.mark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  tile: {
    overflow: 'hidden',
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.surface,
  },
  texts: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 8,
    paddingTop: 7,
    paddingBottom: 9,
  },
  // Lines up the values of one grid row, whose names take one line or two.
  name: { flexGrow: 1 },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
}));
