import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card, IconTile, Row } from '@app/components';
import { ContainerPicker } from '@app/features/browse/components/ContainerPicker';
import { CONTAINER_ICON } from '@app/features/browse/containerIcon';
import { resolveIcon } from '@data/appearance';
import type { CollectionContent } from '@data/model';
import { formatPath } from '@data/paths';
import type { ItemForm, ValidItemForm } from '@data/schemas/item';

interface LocationCardProps {
  control: Control<ItemForm, unknown, ValidItemForm>;
  content: CollectionContent;
}

export function LocationCard({
  control,
  content,
}: LocationCardProps): ReactNode {
  const { field } = useController({ control, name: 'containerId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { collection, containers } = content;
  const container = field.value === null ? undefined : containers[field.value];
  const title = container?.name ?? collection.name;

  return (
    <>
      <Card title="Location">
        <Row
          chevron
          aria-label={`Location, ${title}`}
          title={title}
          subtitle={
            container
              ? formatPath(content, container.parentId)
              : 'Not in a container'
          }
          leading={
            <IconTile
              icon={container ? CONTAINER_ICON : resolveIcon(collection.icon)}
              tint={collection.color}
              size={36}
            />
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <ContainerPicker
          collectionId={collection.id}
          title="Location"
          selectedId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
