import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Icon,
  IconButton,
  type IconName,
  Text,
  Touchable,
} from '@app/components';
import { createStylesHook, metrics } from '@app/theme';

interface TreeNodeRowProps {
  /** `null` for the collection's root. */
  containerId: string | null;
  name: string;
  subtitle?: string;
  icon: IconName;
  tint: string;
  depth: number;
  countText: string;
  /** `undefined` for a node that cannot be expanded or collapsed. */
  isExpanded?: boolean;
  isSelected: boolean;
  onSelect: (containerId: string | null) => void;
  onToggle: (containerId: string) => void;
}

const INDENT_WIDTH = 16;
/** Deeper levels share one indent, which leaves room for their names. */
const MAXIMUM_INDENT_DEPTH = 5;

export const TreeNodeRow = memo(function TreeNodeRow({
  containerId,
  name,
  subtitle,
  icon,
  tint,
  depth,
  countText,
  isExpanded,
  isSelected,
  onSelect,
  onToggle,
}: TreeNodeRowProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const secondaryColor = isSelected ? 'onAccent' : 'secondaryText';
  const indent = Math.min(depth, MAXIMUM_INDENT_DEPTH) * INDENT_WIDTH;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <View style={{ width: indent }} />
      {containerId !== null && (
        <View style={styles.disclosure}>
          {isExpanded !== undefined && (
            <IconButton
              icon={isExpanded ? 'chevron-down' : 'chevron-right'}
              label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
              color={color}
              size={20}
              onPress={() => onToggle(containerId)}
            />
          )}
        </View>
      )}
      <Touchable
        aria-label={name}
        accessibilityState={{ selected: isSelected }}
        accessibilityHint={subtitle}
        onPress={() => onSelect(containerId)}
        style={[styles.main, containerId === null && styles.rootMain]}
      >
        <Icon name={icon} color={color} tint={isSelected ? undefined : tint} />
        <View style={styles.texts}>
          <Text color={color} numberOfLines={2}>
            {name}
          </Text>
          {subtitle !== undefined && (
            <Text variant="subtitle" color={secondaryColor} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <Text variant="caption" color={secondaryColor} tabular>
          {countText}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    borderRadius: metrics.cardRadius,
  },
  selected: { backgroundColor: colors.accent },
  disclosure: { width: metrics.touchTarget, marginLeft: -4, marginRight: -4 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: metrics.touchTarget,
    paddingLeft: 4,
    paddingRight: 12,
    paddingVertical: 4,
  },
  rootMain: { paddingLeft: 10 },
  texts: { flex: 1 },
}));
