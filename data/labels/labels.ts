import { buildLink } from '@data/links';
import type { CollectionContent, Container, Item } from '@data/model';
import { formatPath } from '@data/paths';

export interface Label {
  title: string;
  subtitle: string;
  link: string;
}

/** More would not fit in a phone's memory as one document. */
export const MAXIMUM_LABEL_COUNT = 10_000;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function createContainerLabel(
  content: CollectionContent,
  container: Container,
): Label {
  return {
    title: collapseSpaces(container.name),
    subtitle: collapseSpaces(
      container.note || formatPath(content, container.parentId),
    ),
    link: buildLink({
      type: 'container',
      collectionId: content.collection.id,
      containerId: container.id,
    }),
  };
}

/** An item's label names the collection and not its container, because items move. */
export function createItemLabel(
  { collection }: CollectionContent,
  item: Item,
): Label {
  return {
    title: collapseSpaces(item.name),
    subtitle: collapseSpaces(collection.name),
    link: buildLink({
      type: 'item',
      collectionId: collection.id,
      itemId: item.id,
    }),
  };
}
