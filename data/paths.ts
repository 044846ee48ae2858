/** Container paths for display. A path has no depth limit, so a long one loses its middle. */
import type { CollectionContent, Container } from '@data/model';
import { getPath } from '@data/tree';

const MAXIMUM_PATH_LENGTH = 4;

export interface AbbreviatedPath {
  leading: Container[];
  hidden: Container[];
  trailing: Container[];
}

/** Keeps the first and the last two containers of a path that is too long to show. */
export function abbreviatePath(path: Container[]): AbbreviatedPath {
  return path.length <= MAXIMUM_PATH_LENGTH
    ? { leading: path, hidden: [], trailing: [] }
    : {
        leading: path.slice(0, 1),
        hidden: path.slice(1, -2),
        trailing: path.slice(-2),
      };
}

type Content = Pick<CollectionContent, 'collection' | 'containers'>;

/** Returns the container's name, or the collection's name for the root. */
export function getContainerName(
  content: Content,
  containerId: string | null,
): string {
  return content.containers[containerId ?? '']?.name ?? content.collection.name;
}

/** Returns "Europe › France › 1990s", or the collection's name for the root. */
export function formatPath(
  content: Content,
  containerId: string | null,
): string {
  const { leading, hidden, trailing } = abbreviatePath(
    getPath(content.containers, containerId),
  );
  const names = [
    ...leading.map(container => container.name),
    ...(hidden.length > 0 ? ['…'] : []),
    ...trailing.map(container => container.name),
  ];
  return names.join(' › ') || content.collection.name;
}
