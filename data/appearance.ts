export const COLLECTION_COLORS = [
  'blue',
  'teal',
  'green',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'indigo',
  'brown',
  'gray',
] as const;

export type CollectionColor = (typeof COLLECTION_COLORS)[number];

/** Material Design Icons glyph names. */
export const COLLECTION_ICONS = [
  'archive',
  'snowflake',
  'circle-multiple-outline',
  'bookshelf',
  'package-variant-closed',
  'chess-knight',
  'album',
  'postage-stamp',
  'cards-playing-outline',
  'bottle-wine',
  'food-apple',
  'tools',
  'tshirt-crew',
  'palette',
  'camera',
  'gamepad-variant',
  'toy-brick',
  'flower',
  'diamond-stone',
  'watch',
  'filmstrip',
  'guitar-acoustic',
  'pill',
  'home',
] as const;

export type CollectionIcon = (typeof COLLECTION_ICONS)[number];

export const DEFAULT_COLOR: CollectionColor = 'blue';
export const DEFAULT_ICON: CollectionIcon = 'archive';

/** Returns the default for a `name` that a later release added. */
export function resolveIcon(name: string): CollectionIcon {
  return COLLECTION_ICONS.find(icon => icon === name) ?? DEFAULT_ICON;
}
