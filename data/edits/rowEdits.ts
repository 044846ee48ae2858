/** Splits edits into edits of one row each. Only the deletion of a container changes several. */
import type { ContentWriter } from '@data/edits/ContentWriter';
import type { Changes, EditDraft } from '@data/edits/types';
import type { Container } from '@data/model';
import { forEachInSteps, type Task } from '@data/tasks';

/** Must apply `rowEdit` to the writer, because the next one is derived from its state. */
type VisitRowEdit = (rowEdit: EditDraft) => void;

type TreeEntityType = 'container' | 'item';

function createDelete(entityType: TreeEntityType, entityId: string): EditDraft {
  return { entityType, entityId, operation: 'delete', changes: {} };
}

function createUpdate(
  entityType: TreeEntityType,
  entityId: string,
  changes: Changes,
): EditDraft {
  return { entityType, entityId, operation: 'update', changes };
}

/** Deletes each row before its parent, so that the reverse order restores the parent first. */
function* deleteRecursively(
  writer: ContentWriter,
  container: Container,
  visit: VisitRowEdit,
): Task {
  for (const { id } of writer.listSubtree(container).reverse()) {
    yield* writer.emptyContainer(id, item =>
      visit(createDelete('item', item.id)),
    );
    visit(createDelete('container', id));
    yield 1;
  }
}

function* deleteAndMoveContents(
  writer: ContentWriter,
  { id, parentId }: Container,
  visit: VisitRowEdit,
): Task {
  yield* writer.emptyContainer(id, item =>
    visit(createUpdate('item', item.id, { containerId: parentId })),
  );
  yield* forEachInSteps(writer.listChildContainers(id), child =>
    visit(createUpdate('container', child.id, { parentId })),
  );
  visit(createDelete('container', id));
}

export function* forEachRowEdit(
  writer: ContentWriter,
  drafts: readonly EditDraft[],
  visit: VisitRowEdit,
): Task {
  for (const draft of drafts) {
    const deletedContainer =
      draft.entityType === 'container' &&
      draft.operation === 'delete' &&
      writer.getContainers()[draft.entityId];
    if (!deletedContainer) {
      visit(draft);
    } else if (draft.changes.deleteMode === 'recursive') {
      yield* deleteRecursively(writer, deletedContainer, visit);
    } else {
      yield* deleteAndMoveContents(writer, deletedContainer, visit);
    }
    yield 1;
  }
}
