package backup

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
	"stowbook.app/server/internal/editlog"
)

const maxBatchBytes = 8 << 20

// idMapper derives the new ID of each archived row. Its random value makes the IDs of each
// restore different.
type idMapper uuid.UUID

func (m idMapper) mapID(archivedID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(uuid.UUID(m), archivedID[:])
}

func (m idMapper) mapReference(archivedID *uuid.UUID) *uuid.UUID {
	if archivedID == nil {
		return nil
	}
	return new(m.mapID(*archivedID))
}

// editWriter sends an archive's rows through the edit log, so that they pass the checks of any edit.
type editWriter struct {
	tx       *gorm.DB
	locked   *collection.Row
	authorID uuid.UUID
	ids      idMapper

	edits      []json.RawMessage
	rowNames   []string
	batchBytes int
}

func (w *editWriter) writeContents(archived *contents) error {
	appearance := map[string]any{"icon": archived.manifest.Collection.Icon, "color": archived.manifest.Collection.Color}
	if err := w.add(contract.EntityTypeCollection, contract.OperationUpdate, w.locked.ID, w.locked.Name, appearance); err != nil {
		return err
	}
	for index, field := range archived.fields {
		if err := w.addField(field, index); err != nil {
			return err
		}
	}
	for _, container := range archived.containers {
		if err := w.addContainer(container); err != nil {
			return err
		}
	}
	if err := archived.scanItems(w.addItem); err != nil {
		return err
	}
	return w.flush()
}

// addField renumbers the order, because a tie sorts by ID and the IDs change.
func (w *editWriter) addField(field contract.Field, index int) error {
	return w.add(contract.EntityTypeField, contract.OperationCreate, w.ids.mapID(field.ID), field.Label, map[string]any{
		"label":       field.Label,
		"type":        field.Type,
		"mandatory":   field.Mandatory,
		"showInList":  field.ShowInList,
		"searchable":  field.Searchable,
		"membersOnly": field.MembersOnly,
		"isCount":     field.IsCount,
		"showTotal":   field.ShowTotal,
		"isDueDate":   field.IsDueDate,
		"format":      field.Format,
		"order":       index,
	})
}

func (w *editWriter) addContainer(container contract.Container) error {
	return w.add(contract.EntityTypeContainer, contract.OperationCreate, w.ids.mapID(container.ID), container.Name, map[string]any{
		"name":           container.Name,
		"note":           container.Note,
		"sortIndex":      container.SortIndex,
		edit.KeyParentID: w.ids.mapReference(container.ParentID),
	})
}

func (w *editWriter) addItem(item archivedItem) error {
	values := map[string]any{
		"name":              item.Name,
		"description":       item.Description,
		edit.KeyContainerID: w.ids.mapReference(item.ContainerID),
	}
	for fieldID, value := range item.Values {
		values[edit.ValueKeyPrefix+w.ids.mapID(fieldID).String()] = value
	}
	for _, tag := range item.Tags {
		values[edit.TagKeyPrefix+tag] = true
	}
	return w.add(contract.EntityTypeItem, contract.OperationCreate, w.ids.mapID(item.ID), item.Name, values)
}

func (w *editWriter) add(entityType contract.EntityType, operation contract.Operation, entityID uuid.UUID, rowName string, values map[string]any) error {
	changes := make(map[string]contract.Change, len(values))
	for key, value := range values {
		changes[key] = contract.Change{Value: value}
	}
	encoded, err := json.Marshal(contract.Edit{
		ID:           uuid.New(),
		BatchID:      new(uuid.UUID(w.ids)),
		CollectionID: w.locked.ID,
		EntityType:   entityType,
		EntityID:     entityID,
		Operation:    operation,
		Changes:      &changes,
	})
	if err != nil {
		return fmt.Errorf("encode edit: %w", err)
	}
	w.edits = append(w.edits, encoded)
	w.rowNames = append(w.rowNames, rowName)
	w.batchBytes += len(encoded)
	if len(w.edits) < editlog.MaxEditCount && w.batchBytes < maxBatchBytes {
		return nil
	}
	return w.flush()
}

func (w *editWriter) flush() error {
	results, err := editlog.Apply(w.tx, w.locked, w.authorID, w.edits)
	if err != nil {
		return err
	}
	for index, result := range results {
		if result.Status != contract.EditResultStatusApplied {
			return newRejectedRowError(w.rowNames[index], result.FieldErrors)
		}
	}
	w.edits, w.rowNames, w.batchBytes = nil, nil, 0
	return nil
}

func newRejectedRowError(rowName string, fieldErrors map[string]string) error {
	reason := ""
	if len(fieldErrors) > 0 {
		reason = " " + slices.Min(slices.Collect(maps.Values(fieldErrors)))
	}
	return newInvalidError("“%.40s” in this backup is not valid.%s", rowName, reason)
}
