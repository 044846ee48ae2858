import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionRow, Card, RowBody, Text, Touchable } from '@app/components';
import { createStylesHook, useTheme } from '@app/theme';

export interface ChartBar {
  key: string;
  label: string;
  amount: number;
  onPress?: () => void;
}

interface BarChartProps {
  title: string;
  footer?: string;
  /** Largest first. */
  bars: readonly ChartBar[];
  /** A collection colour name. */
  tint: string;
  formatAmount: (amount: number) => string;
}

const INITIAL_BAR_COUNT = 8;
const ADDITIONAL_BAR_COUNT = 24;

/** A card of horizontal bars, each with its label and amount as text. Renders nothing without bars. */
export function BarChart({
  title,
  footer,
  bars,
  tint,
  formatAmount,
}: BarChartProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().getTint(tint);
  const [visibleCount, setVisibleCount] = useState(INITIAL_BAR_COUNT);
  const largestAmount = bars[0]?.amount ?? 0;

  function renderBar({ key, label, amount, onPress }: ChartBar): ReactNode {
    const percentage = amount > 0 ? (100 * amount) / largestAmount : 0;
    const content = (
      <RowBody>
        <View style={styles.bar}>
          <View style={styles.texts}>
            <Text numberOfLines={2} style={styles.label}>
              {label}
            </Text>
            <Text tabular weight="500">
              {formatAmount(amount)}
            </Text>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { backgroundColor, width: `${percentage}%` },
              ]}
            />
          </View>
        </View>
      </RowBody>
    );
    return onPress ? (
      <Touchable
        key={key}
        feedback="highlight"
        aria-label={`${label}, ${formatAmount(amount)}`}
        onPress={onPress}
      >
        {content}
      </Touchable>
    ) : (
      <View key={key}>{content}</View>
    );
  }

  return (
    bars.length > 0 && (
      <Card title={title} footer={footer}>
        {bars.slice(0, visibleCount).map(renderBar)}
        {bars.length > visibleCount && (
          <ActionRow
            title="Show more"
            onPress={() => setVisibleCount(visibleCount + ADDITIONAL_BAR_COUNT)}
          />
        )}
      </Card>
    )
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { flex: 1, gap: 7, paddingVertical: 11 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  // An amount that leaves less than this width moves below the label.
  label: { flexGrow: 1, flexBasis: '40%' },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.fill },
  fill: { height: 6, borderRadius: 3 },
}));
