package editlog

import (
	"maps"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
	"stowbook.app/server/internal/merge"
)

type idSet map[uuid.UUID]bool

func (set idSet) addReference(id uuid.NullUUID) {
	if id.Valid {
		set[id.UUID] = true
	}
}

// queryByIDs runs a query whose first parameter is ids. It makes no round trip for an empty set.
func queryByIDs[Row any](tx *gorm.DB, query string, ids idSet, otherParameters ...any) (rows []*Row, err error) {
	if len(ids) == 0 {
		return nil, nil
	}
	parameters := append([]any{catalog.IDArray(slices.Collect(maps.Keys(ids)))}, otherParameters...)
	err = tx.Raw(query, parameters...).Scan(&rows).Error
	return rows, err
}

// loader reads the rows of a merge.State. It selects by ID alone, so that it also finds the IDs
// that belong to other collections.
type loader struct {
	tx    *gorm.DB
	state *merge.State
	edits []edit.Edit
	ids   map[contract.EntityType]idSet
}

// loadState reads the rows that edits name, and the ancestors that the merge can reach. Its
// cost does not depend on the size of the collection.
func loadState(tx *gorm.DB, state *merge.State, edits []edit.Edit) error {
	l := loader{tx: tx, state: state, edits: edits, ids: collectIDs(edits)}
	// Each step can add IDs for a later step.
	for _, load := range []func() error{l.loadPhotos, l.loadItems, l.loadContainers, l.loadFields, l.loadIncrements, l.loadContents} {
		if err := load(); err != nil {
			return err
		}
	}
	return nil
}

func collectIDs(edits []edit.Edit) map[contract.EntityType]idSet {
	ids := map[contract.EntityType]idSet{
		contract.EntityTypeCollection: {},
		contract.EntityTypeContainer:  {},
		contract.EntityTypeField:      {},
		contract.EntityTypeItem:       {},
		contract.EntityTypePhoto:      {},
	}
	for _, e := range edits {
		ids[e.EntityType][e.EntityID] = true
		for _, change := range e.Changes {
			if containerID, isContainerID := change.Value.(uuid.NullUUID); isContainerID {
				ids[contract.EntityTypeContainer].addReference(containerID)
			}
			if change.FieldID != uuid.Nil {
				ids[contract.EntityTypeField][change.FieldID] = true
			}
		}
	}
	return ids
}

// admitRow reports whether a row belongs to the state's collection, and notes its ID otherwise.
func (l loader) admitRow(id, collectionID uuid.UUID) bool {
	if collectionID != l.state.Collection.ID {
		l.state.ForeignIDs[id] = true
		return false
	}
	return true
}

func (l loader) loadPhotos() error {
	photos, err := queryByIDs[catalog.Photo](l.tx, "SELECT * FROM photos WHERE id = ANY(?)", l.ids[contract.EntityTypePhoto])
	for _, photo := range photos {
		if l.admitRow(photo.ID, photo.CollectionID) {
			l.state.Photos[photo.ID] = photo
			l.ids[contract.EntityTypeItem][photo.ItemID] = true
		}
	}
	return err
}

func (l loader) loadItems() error {
	items, err := queryByIDs[catalog.Item](l.tx, "SELECT * FROM items WHERE id = ANY(?)", l.ids[contract.EntityTypeItem])
	// Only a restoration reads the container that an item is already in.
	hasRestoration := slices.ContainsFunc(l.edits, func(e edit.Edit) bool { return e.Operation == contract.OperationRestore })
	for _, item := range items {
		if !l.admitRow(item.ID, item.CollectionID) {
			continue
		}
		l.state.Items[item.ID] = item
		if hasRestoration {
			l.ids[contract.EntityTypeContainer].addReference(item.ContainerID)
		}
	}
	return err
}

func (l loader) loadContainers() error {
	return l.loadWithAncestors(l.ids[contract.EntityTypeContainer])
}

// loadWithAncestors stops at the nearest live container unless a container is edited, which can
// need the cycle check. OFFSET 0 keeps each recursion step an index lookup. The IDs are joined,
// because the planner scans a small table, where ANY would compare each row with each ID.
func (l loader) loadWithAncestors(containerIDs idSet) error {
	editsContainer := slices.ContainsFunc(l.edits, func(e edit.Edit) bool { return e.EntityType == contract.EntityTypeContainer })
	containers, err := queryByIDs[catalog.Container](l.tx, `
		WITH RECURSIVE path AS (
			SELECT * FROM containers WHERE id IN (SELECT unnest(?::uuid[]))
			UNION
			SELECT parent.* FROM path, LATERAL (SELECT * FROM containers WHERE id = path.parent_id OFFSET 0) parent
			WHERE ? OR path.deleted_at IS NOT NULL
		)
		SELECT * FROM path`, containerIDs, editsContainer)
	for _, container := range containers {
		if l.admitRow(container.ID, container.CollectionID) && l.state.Containers[container.ID] == nil {
			l.state.Containers[container.ID] = container
		}
	}
	return err
}

func (l loader) loadFields() error {
	fields, err := queryByIDs[catalog.Field](l.tx, "SELECT * FROM fields WHERE id = ANY(?)", l.ids[contract.EntityTypeField])
	for _, field := range fields {
		if l.admitRow(field.ID, field.CollectionID) {
			l.state.Fields[field.ID] = field
		}
	}
	return err
}

// loadIncrements reads the recorded increments that an update of a number can have to replay.
func (l loader) loadIncrements() error {
	var itemIDs []uuid.UUID
	earliestTimestamp := int64(math.MaxInt64)
	for _, e := range l.edits {
		for _, change := range e.Changes {
			field := l.state.Fields[change.FieldID]
			if e.Operation == contract.OperationUpdate && field != nil && field.Type == contract.FieldTypeNumber {
				itemIDs = append(itemIDs, e.EntityID)
				earliestTimestamp = min(earliestTimestamp, change.Timestamp)
			}
		}
	}
	if len(itemIDs) == 0 {
		return nil
	}
	var rows []struct {
		SubjectID uuid.UUID
		merge.Increment
	}
	err := l.tx.Raw(`
		SELECT subject_id, key, (value->'delta')::float8 AS delta, (value->'timestamp')::bigint AS timestamp
		FROM edits, jsonb_each(differences)
		WHERE subject_id = ANY(?) AND operation = 'increment' AND (value->'timestamp')::bigint > ?
		ORDER BY version`, catalog.IDArray(itemIDs), earliestTimestamp).Scan(&rows).Error
	for _, row := range rows {
		l.state.Increments[row.SubjectID] = append(l.state.Increments[row.SubjectID], row.Increment)
	}
	return err
}
