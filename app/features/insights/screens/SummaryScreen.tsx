import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, EmptyState, Screen, Text } from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import { formatValue } from '@data/formatting';
import { listItemsWithin } from '@data/itemIndex';
import type { CollectionContent } from '@data/model';
import { formatCount } from '@data/numbers';
import { summarizeByContainer, summarizeByTag } from '@data/summary';
import { computeTotals } from '@data/totals';
import { listDescendants } from '@data/tree';

import { BarChart } from '../components/BarChart';
import { StatisticsCard } from '../components/StatisticsCard';

const TITLE = 'Summary';

export function SummaryScreen(props: ScreenProps<'Summary'>): ReactNode {
  return (
    <CollectionGate
      collectionId={props.route.params.collectionId}
      title={TITLE}
    >
      {content => (
        <Screen title={TITLE} titleMode="large">
          <Summary {...props} content={content} />
        </Screen>
      )}
    </CollectionGate>
  );
}

function Summary({
  navigation,
  route,
  content,
}: ScreenProps<'Summary'> & { content: CollectionContent }): ReactNode {
  const { collectionId, containerId } = route.params;
  const { locale } = useServices();
  const [selectedFieldId, setSelectedFieldId] = useState<string | null>(null);
  const items = useMemo(
    () => listItemsWithin(content, containerId),
    [content, containerId],
  );
  const totals = useMemo(
    () => computeTotals(items, content.fields),
    [items, content.fields],
  );
  const field = totals.find(total => total.field.id === selectedFieldId)?.field;
  const fieldId = field?.id ?? null;
  const containerGroups = useMemo(
    () => summarizeByContainer(content, containerId, fieldId),
    [content, containerId, fieldId],
  );
  const tagGroups = useMemo(
    () => summarizeByTag(items, fieldId),
    [items, fieldId],
  );

  const scopeName =
    content.containers[containerId ?? '']?.name ?? content.collection.name;
  const containerCount = listDescendants(
    content.containers,
    containerId,
  ).length;
  const chartProps = {
    tint: content.collection.color,
    formatAmount: (amount: number): string =>
      field ? formatValue(field, amount, locale) : formatCount(amount, locale),
  };

  if (items.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title="Nothing to add up yet"
        message={`Totals appear here once “${scopeName}” has items.`}
      />
    );
  }
  return (
    <>
      <Text color="secondaryText" style={styles.scope}>
        Everything in {scopeName}
      </Text>
      <StatisticsCard
        statistics={[
          {
            key: 'items',
            label: 'Items',
            text: formatCount(items.length, locale),
          },
          {
            key: 'containers',
            label: 'Containers',
            text: formatCount(containerCount, locale),
          },
          ...totals.map(total => ({
            key: total.field.id,
            label: total.field.label,
            text: formatValue(total.field, total.sum, locale),
          })),
        ]}
      />
      {totals.length > 0 && (
        <ChipGroup style={styles.measures}>
          <Chip
            label="Items"
            isSelected={!field}
            onPress={() => setSelectedFieldId(null)}
          />
          {totals.map(({ field: { id, label } }) => (
            <Chip
              key={id}
              label={label}
              isSelected={id === fieldId}
              onPress={() => setSelectedFieldId(id)}
            />
          ))}
        </ChipGroup>
      )}
      {containerCount > 0 && (
        <BarChart
          {...chartProps}
          title="By container"
          bars={containerGroups.map(({ key: container, amount }) => ({
            key: container?.id ?? 'direct',
            label: container?.name ?? `Directly in ${scopeName}`,
            amount,
            onPress: container
              ? () =>
                  navigation.push('Summary', {
                    collectionId,
                    containerId: container.id,
                  })
              : undefined,
          }))}
        />
      )}
      <BarChart
        {...chartProps}
        title="By tag"
        footer="An item counts once for each of its tags."
        bars={tagGroups.map(({ key: tag, amount }) => ({
          key: tag,
          label: tag,
          amount,
          onPress: () =>
            navigation.push('Search', { collectionId, tags: [tag] }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scope: { marginHorizontal: metrics.margin, marginBottom: metrics.margin },
  measures: {
    marginHorizontal: metrics.margin,
    marginTop: -10,
    marginBottom: 12,
  },
});
