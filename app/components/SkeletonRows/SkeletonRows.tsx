import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

import { Card } from '../Card';
import { RowBody } from '../Row';

const TITLE_WIDTHS = ['62%', '44%', '72%', '52%'] as const;

/** A card of placeholder rows, shown while a list loads. */
export function SkeletonRows({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <RowBody inset={false} style={styles.body}>
              <View
                style={[
                  styles.line,
                  { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
                ]}
              />
              <View style={[styles.line, styles.subtitle]} />
            </RowBody>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: 12, paddingLeft: metrics.margin },
  tile: {
    width: 44,
    height: 44,
    marginVertical: 7,
    borderRadius: metrics.tileRadius,
    backgroundColor: colors.fill,
  },
  body: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.strongFill },
  subtitle: { width: '28%', height: 9 },
}));
