import { listItemsWithin } from '@data/itemIndex';
import {
  createContainerLabel,
  createItemLabel,
  type Label,
} from '@data/labels/labels';
import type { CollectionContent, Container, Item } from '@data/model';
import { getItems } from '@data/shards';
import { DEFAULT_SORT, sortItems } from '@data/sorting';
import { listDescendants } from '@data/tree';

import type { LabelParams } from './routes';

/** One choice of what to label. */
export interface LabelGroup {
  title: string;
  labelCount: number;
  /** Creates the first `limit` labels. */
  createLabels: (limit: number) => Label[];
}

/** Returns the groups that the screen offers, without empty ones. */
export function listLabelGroups(
  content: CollectionContent,
  { containerId, itemIds }: LabelParams['Labels'],
): LabelGroup[] {
  function groupContainers(
    title: string,
    containers: readonly Container[],
  ): LabelGroup {
    return {
      title,
      labelCount: containers.length,
      createLabels: limit =>
        containers
          .slice(0, limit)
          .map(container => createContainerLabel(content, container)),
    };
  }

  function groupItems(title: string, items: readonly Item[]): LabelGroup {
    return {
      title,
      labelCount: items.length,
      createLabels: limit =>
        sortItems(items, DEFAULT_SORT, content.fields)
          .slice(0, limit)
          .map(item => createItemLabel(content, item)),
    };
  }

  const container = content.containers[containerId ?? ''];
  const groups = itemIds
    ? [
        groupItems(
          itemIds.length === 1 ? 'This item' : 'Selected items',
          getItems(content, itemIds),
        ),
      ]
    : [
        groupContainers('This container', container ? [container] : []),
        groupContainers(
          container ? 'Containers inside' : 'Containers',
          listDescendants(content.containers, containerId),
        ),
        groupItems(
          container ? 'Items inside' : 'Items',
          listItemsWithin(content, containerId),
        ),
      ];
  return groups.filter(group => group.labelCount > 0);
}
