import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text } from '@app/components';
import { useServices } from '@app/services';
import { useIsLargeText } from '@app/theme';
import { resolveIcon } from '@data/appearance';
import { formatValue } from '@data/formatting';
import type { Collection } from '@data/model';
import type { FieldForm } from '@data/schemas/field';

import { FIELD_TYPES } from '../fieldTypes';

interface FieldPreviewProps {
  control: Control<FieldForm>;
  collection: Collection;
}

export function FieldPreview({
  control,
  collection,
}: FieldPreviewProps): ReactNode {
  const { locale } = useServices();
  const isLargeText = useIsLargeText();
  const [label, type, format] = useWatch({
    control,
    name: ['label', 'type', 'format'],
  });
  return (
    <Card title="Preview" style={styles.card}>
      <Row
        title="Sample item"
        titleLines={1}
        leading={
          <IconTile
            icon={resolveIcon(collection.icon)}
            tint={collection.color}
          />
        }
        trailing={
          <Text
            aria-live="polite"
            weight="500"
            tabular
            numberOfLines={2}
            style={!isLargeText && styles.value}
          >
            {formatValue(
              { type, format },
              FIELD_TYPES[type].sampleValue,
              locale,
            )}
          </Text>
        }
      >
        <Text variant="subtitle" color="secondaryText" numberOfLines={1}>
          {label.trim() || 'New field'}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6, marginBottom: 12 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
