import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

import { CardCell } from '../Card';
import { Icon } from '../Icon';
import { Row, type RowProps } from '../Row';
import { Touchable } from '../Touchable';

export type RowContent = Pick<RowProps, 'subtitle' | 'leading' | 'onPress'> & {
  title: string;
};

interface ReorderableRowProps {
  content: RowContent;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onDragStart: () => void;
  onHandlePress: () => void;
}

const DRAG_DELAY_MS = 180;

export function ReorderableRow({
  content,
  isFirst,
  isLast,
  isDragged,
  onDragStart,
  onHandlePress,
}: ReorderableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {isDragged && <View style={styles.shadow} />}
      <CardCell isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        <Row
          {...content}
          onLongPress={onDragStart}
          accessory={
            <Touchable
              aria-label={`Reorder ${content.title}`}
              delayLongPress={DRAG_DELAY_MS}
              onLongPress={onDragStart}
              onPress={onHandlePress}
              style={styles.handle}
            >
              <Icon name="drag-horizontal-variant" />
            </Touchable>
          }
        />
      </CardCell>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  handle: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    marginRight: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: metrics.margin,
    right: metrics.margin,
    borderRadius: metrics.cardRadius,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
}));
