import { createBlankContainer } from '@data/defaults';
import { generateId } from '@data/ids';
import type { Container, RowsById } from '@data/model';
import { getNextSortIndex, getPath, listChildren } from '@data/tree';

import { normalizeCellText } from '../cells';

/** Finds the container at a path, and creates the missing ones. */
export class ContainerResolver {
  /** Each container comes after its parent. */
  readonly createdContainers: Container[] = [];
  private readonly childIdsByParent = new Map<
    string | null,
    Map<string, string>
  >();
  private readonly containers: RowsById<Container>;
  private readonly isCaseSensitive: boolean;

  constructor(containers: RowsById<Container>, isCaseSensitive: boolean) {
    this.containers = containers;
    this.isCaseSensitive = isCaseSensitive;
  }

  /** Siblings can share a name, so an item that is already at `path` keeps `currentId`. */
  resolvePath(
    path: readonly string[],
    currentId: string | null,
  ): string | null {
    const currentPath = getPath(this.containers, currentId);
    const isCurrentPath =
      currentPath.length === path.length &&
      currentPath.every(
        ({ name }, index) =>
          this.getKey(name) === this.getKey(path[index] ?? ''),
      );
    return isCurrentPath
      ? currentId
      : path.reduce<string | null>(
          (parentId, name) => this.resolveChild(parentId, name),
          null,
        );
  }

  private getKey(name: string): string {
    const key = normalizeCellText(name);
    return this.isCaseSensitive ? key : key.toLowerCase();
  }

  private getChildIds(parentId: string | null): Map<string, string> {
    let childIds = this.childIdsByParent.get(parentId);
    if (!childIds) {
      childIds = new Map(
        listChildren(this.containers, parentId).map(({ id, name }) => [
          this.getKey(name),
          id,
        ]),
      );
      this.childIdsByParent.set(parentId, childIds);
    }
    return childIds;
  }

  private resolveChild(parentId: string | null, name: string): string {
    const childIds = this.getChildIds(parentId);
    let childId = childIds.get(this.getKey(name));
    if (childId === undefined) {
      childId = generateId();
      childIds.set(this.getKey(name), childId);
      this.createdContainers.push({
        ...createBlankContainer(childId),
        parentId,
        name,
        sortIndex: getNextSortIndex(this.containers, parentId),
      });
    }
    return childId;
  }
}
