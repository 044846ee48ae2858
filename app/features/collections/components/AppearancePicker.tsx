import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Touchable } from '@app/components';
import { createStylesHook, metrics, useTheme } from '@app/theme';
import {
  COLLECTION_COLORS,
  COLLECTION_ICONS,
  type CollectionIcon,
} from '@data/appearance';

interface AppearancePickerProps {
  icon: string;
  color: string;
  onIconChange: (icon: string) => void;
  onColorChange: (color: string) => void;
}

const ICON_LABELS: Record<CollectionIcon, string> = {
  archive: 'Archive',
  snowflake: 'Snowflake',
  'circle-multiple-outline': 'Coins',
  bookshelf: 'Books',
  'package-variant-closed': 'Box',
  'chess-knight': 'Chess piece',
  album: 'Record',
  'postage-stamp': 'Stamp',
  'cards-playing-outline': 'Playing cards',
  'bottle-wine': 'Bottle',
  'food-apple': 'Apple',
  tools: 'Tools',
  'tshirt-crew': 'T-shirt',
  palette: 'Palette',
  camera: 'Camera',
  'gamepad-variant': 'Game controller',
  'toy-brick': 'Toy brick',
  flower: 'Flower',
  'diamond-stone': 'Gem',
  watch: 'Watch',
  filmstrip: 'Film',
  'guitar-acoustic': 'Guitar',
  pill: 'Pill',
  home: 'House',
};

export function AppearancePicker({
  icon,
  color,
  onIconChange,
  onColorChange,
}: AppearancePickerProps): ReactNode {
  const styles = useStyles();
  const { getTint } = useTheme();
  const selectedStyle = { borderColor: getTint(color) };
  return (
    <>
      <Card title="Colour">
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {COLLECTION_COLORS.map(name => (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={name === color}
              onPress={() => onColorChange(name)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.option,
                  styles.round,
                  name === color && selectedStyle,
                ]}
              >
                <View
                  style={[styles.swatch, { backgroundColor: getTint(name) }]}
                />
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
      <Card title="Icon">
        <View role="radiogroup" aria-label="Icon" style={styles.grid}>
          {COLLECTION_ICONS.map(name => (
            <Touchable
              key={name}
              role="radio"
              aria-label={ICON_LABELS[name]}
              aria-checked={name === icon}
              onPress={() => onIconChange(name)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.option,
                  name === icon && [styles.selectedIcon, selectedStyle],
                ]}
              >
                <Icon
                  name={name}
                  size={26}
                  tint={name === icon ? color : 'gray'}
                />
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 3 },
  option: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: metrics.cardRadius,
  },
  round: { borderRadius: metrics.touchTarget / 2 },
  swatch: { width: 34, height: 34, borderRadius: 17 },
  selectedIcon: { backgroundColor: colors.fill },
}));
