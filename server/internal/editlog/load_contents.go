package editlog

import (
	"maps"

	"github.com/google/uuid"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

// contentsQuery selects the rows inside a container. Both statements take @id, the container, and
// @deletedWith, the container whose deletion included it. The second also takes @containerIDs:
// the container and the rows of the first.
type contentsQuery struct {
	containers string
	items      string
}

// OFFSET 0 in these queries keeps each recursion step an index lookup. Without it the planner can
// scan the whole table once for each level of the tree.
var (
	childrenQuery = contentsQuery{
		containers: "SELECT * FROM containers WHERE parent_id = @id AND deleted_at IS NULL",
		items:      "SELECT id, container_id FROM items WHERE container_id = @id AND deleted_at IS NULL",
	}
	descendantsQuery = contentsQuery{
		containers: `
			WITH RECURSIVE subtree AS (
				SELECT * FROM containers WHERE parent_id = @id AND deleted_at IS NULL
				UNION ALL
				SELECT child.* FROM subtree, LATERAL (
					SELECT * FROM containers WHERE parent_id = subtree.id AND deleted_at IS NULL OFFSET 0
				) child
			)
			SELECT * FROM subtree`,
		items: "SELECT id, container_id FROM items WHERE container_id = ANY(@containerIDs) AND deleted_at IS NULL",
	}
	// deletedWithQuery selects what the deletion of the container deleted, wherever it is now.
	deletedWithQuery = contentsQuery{
		containers: "SELECT * FROM containers WHERE deleted_with = @id AND NOT is_purged",
		items:      "SELECT id, container_id FROM items WHERE deleted_with = @id AND NOT is_purged",
	}
	// deletedDescendantsQuery selects the container's share of an ancestor's deletion.
	deletedDescendantsQuery = contentsQuery{
		containers: `
			WITH RECURSIVE subtree AS (
				SELECT * FROM containers WHERE parent_id = @id AND deleted_with = @deletedWith AND NOT is_purged
				UNION ALL
				SELECT child.* FROM subtree, LATERAL (
					SELECT * FROM containers WHERE parent_id = subtree.id OFFSET 0
				) child WHERE child.deleted_with = @deletedWith AND NOT child.is_purged
			)
			SELECT * FROM subtree`,
		items: `
			SELECT id, container_id FROM items
			WHERE container_id = ANY(@containerIDs) AND deleted_with = @deletedWith AND NOT is_purged`,
	}
)

// selectContentsQuery returns false when e, which can cascade, reaches no other row.
func selectContentsQuery(e edit.Edit, container *catalog.Container) (contentsQuery, bool) {
	isDeletion := e.Operation == contract.OperationDelete
	switch {
	case container == nil || container.IsPurged || container.IsDeleted() == isDeletion:
		return contentsQuery{}, false
	case isDeletion && e.GetValue(edit.KeyDeleteMode) == edit.DeleteModeRecursive:
		return descendantsQuery, true
	case isDeletion:
		return childrenQuery, true
	case container.DeletedWith.Valid:
		return deletedDescendantsQuery, true
	default:
		return deletedWithQuery, true
	}
}

// loadContents reads the rows that the deletion or restoration of a container reaches.
func (l loader) loadContents() error {
	e := l.edits[0]
	container := l.state.Containers[e.EntityID]
	query, hasContents := selectContentsQuery(e, container)
	if !e.CanCascade() || !hasContents {
		return nil
	}
	contents := &l.state.Contents
	parameters := map[string]any{"id": container.ID, "deletedWith": container.DeletedWith}
	if err := l.tx.Raw(query.containers, parameters).Scan(&contents.Containers).Error; err != nil {
		return err
	}
	containerIDs := []uuid.UUID{container.ID}
	for _, descendant := range contents.Containers {
		l.state.Containers[descendant.ID] = descendant
		containerIDs = append(containerIDs, descendant.ID)
	}
	parameters["containerIDs"] = catalog.IDArray(containerIDs)
	if err := l.tx.Raw(query.items, parameters).Scan(&contents.Items).Error; err != nil {
		return err
	}
	return l.loadWithAncestors(l.listMissingParents())
}

// listMissingParents finds the containers that rows were moved to while in the trash.
func (l loader) listMissingParents() idSet {
	parentIDs := idSet{}
	for _, container := range l.state.Contents.Containers {
		parentIDs.addReference(container.ParentID)
	}
	for _, item := range l.state.Contents.Items {
		parentIDs.addReference(item.ContainerID)
	}
	maps.DeleteFunc(parentIDs, func(id uuid.UUID, _ bool) bool { return l.state.Containers[id] != nil })
	return parentIDs
}
