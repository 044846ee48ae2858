import type { ReactNode } from 'react';

import { Card, Row, ValueRow } from '@app/components';
import { CountStepper } from '@app/features/browse/components/CountStepper';
import { useServices } from '@app/services';
import { listFields } from '@data/fields';
import { formatValue } from '@data/formatting';
import type { CollectionContent, Field, Item } from '@data/model';
import { hasRole } from '@data/roles';

interface ItemValuesCardProps {
  content: CollectionContent;
  item: Item;
  /** Called when the user removes the item after its count reached 0. */
  onRemoved: () => void;
}

/** The item's custom values. An empty one is left out, unless it is mandatory or can be stepped. */
export function ItemValuesCard({
  content: { collection, fields },
  item,
  onRemoved,
}: ItemValuesCardProps): ReactNode {
  const { locale } = useServices();
  const hasStepper = (field: Field): boolean =>
    field.isCount && hasRole(collection.role, 'WRITE');
  const shownFields = listFields(fields).filter(
    field => field.id in item.values || field.mandatory || hasStepper(field),
  );

  function renderField(field: Field): ReactNode {
    if (hasStepper(field)) {
      return (
        <Row
          key={field.id}
          variant="form"
          title={field.label}
          accessory={
            <CountStepper
              collectionId={collection.id}
              item={item}
              field={field}
              onRemoved={onRemoved}
            />
          }
        />
      );
    }
    const text = formatValue(field, item.values[field.id], locale);
    return text === '' ? (
      <ValueRow
        key={field.id}
        label={field.label}
        value="Missing"
        valueColor="warning"
      />
    ) : (
      <ValueRow key={field.id} label={field.label} value={text} />
    );
  }

  return shownFields.length > 0 && <Card>{shownFields.map(renderField)}</Card>;
}
