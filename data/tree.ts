/** The container tree. Nothing here recurses, because its depth is unlimited. `null` is the root. */
import { memoizeByReference } from '@data/memoize';
import type { Container, RowsById } from '@data/model';
import { compareKeys, createSortKey } from '@data/text';

type Containers = RowsById<Container>;

export interface TreeRow {
  container: Container;
  /** 0 for a child of the container at which the traversal starts. */
  depth: number;
  hasChildren: boolean;
}

const NO_CONTAINERS: readonly Container[] = [];

const getNameKey = memoizeByReference((container: Container): string =>
  createSortKey(container.name),
);

export function compareContainers(left: Container, right: Container): number {
  return (
    left.sortIndex - right.sortIndex ||
    compareKeys(getNameKey(left), getNameKey(right)) ||
    compareKeys(left.id, right.id)
  );
}

/** Returns `containerId`, or the root when that container does not exist. */
export function resolveContainerId(
  containers: Containers,
  containerId: string | null,
): string | null {
  return containerId !== null && containers[containerId] ? containerId : null;
}

const groupByParent = memoizeByReference(
  (containers: Containers): Map<string | null, Container[]> => {
    const childrenByParent = new Map<string | null, Container[]>();
    Object.values(containers).forEach(container => {
      const parentId = resolveContainerId(containers, container.parentId);
      const siblings = childrenByParent.get(parentId);
      if (siblings) {
        siblings.push(container);
      } else {
        childrenByParent.set(parentId, [container]);
      }
    });
    return childrenByParent;
  },
);

const sortSiblings = memoizeByReference(
  (siblings: readonly Container[]): readonly Container[] =>
    siblings.slice().sort(compareContainers),
);

/** Returns the children of `parentId` in display order. */
export function listChildren(
  containers: Containers,
  parentId: string | null,
): readonly Container[] {
  return sortSiblings(groupByParent(containers).get(parentId) ?? NO_CONTAINERS);
}

/** Returns `rootId` and the IDs of its descendants, each before its own children and otherwise unsorted. */
export function listSubtreeIds(
  containers: Containers,
  rootId: string | null,
): (string | null)[] {
  const childrenByParent = groupByParent(containers);
  const ids = [rootId];
  for (let index = 0; index < ids.length; index++) {
    childrenByParent
      .get(ids[index] ?? null)
      ?.forEach(child => ids.push(child.id));
  }
  return ids;
}

/** Returns the containers from the top level down to `containerId`, inclusive. */
export function getPath(
  containers: Containers,
  containerId: string | null,
): Container[] {
  const path = new Set<Container>();
  let container = containerId === null ? undefined : containers[containerId];
  while (container && !path.has(container)) {
    path.add(container);
    container =
      container.parentId === null ? undefined : containers[container.parentId];
  }
  return Array.from(path).reverse();
}

/** Whether `containerId` is `ancestorId` or one of its descendants. A move of `ancestorId` to there is refused. */
export function isWithin(
  containers: Containers,
  containerId: string | null,
  ancestorId: string,
): boolean {
  return getPath(containers, containerId).some(
    container => container.id === ancestorId,
  );
}

/** Returns the descendants of `rootId` depth first, without descending into collapsed containers. */
export function flattenTree(
  containers: Containers,
  rootId: string | null,
  isExpanded: (containerId: string) => boolean = () => true,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const stack: TreeRow[] = [];
  const pushChildren = (parentId: string | null, depth: number): void => {
    listChildren(containers, parentId)
      .slice()
      .reverse()
      .forEach(container => {
        stack.push({
          container,
          depth,
          hasChildren: listChildren(containers, container.id).length > 0,
        });
      });
  };
  pushChildren(rootId, 0);
  for (let row = stack.pop(); row; row = stack.pop()) {
    rows.push(row);
    if (row.hasChildren && isExpanded(row.container.id)) {
      pushChildren(row.container.id, row.depth + 1);
    }
  }
  return rows;
}

/** Returns the descendants of `containerId`, each before its own children. */
export function listDescendants(
  containers: Containers,
  containerId: string | null,
): Container[] {
  return flattenTree(containers, containerId).map(row => row.container);
}

/** Returns the `sortIndex` for a new child: 0 while its siblings sort by name, and otherwise the last. */
export function getNextSortIndex(
  containers: Containers,
  parentId: string | null,
): number {
  const siblings = listChildren(containers, parentId);
  const lastIndex = siblings[siblings.length - 1]?.sortIndex ?? 0;
  return lastIndex === 0 ? 0 : lastIndex + 1;
}
