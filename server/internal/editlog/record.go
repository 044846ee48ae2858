package editlog

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/merge"
)

// Record is a row of the edits table.
type Record struct {
	CollectionID uuid.UUID           `json:"collection_id"`
	ID           uuid.UUID           `json:"id"`
	AuthorID     uuid.NullUUID       `json:"author_id"`
	Result       contract.EditResult `json:"result" gorm:"serializer:json"`
	CreatedAt    time.Time           `json:"created_at"`

	// The members below are set only for an edit that Activity shows.
	BatchID     uuid.NullUUID       `json:"batch_id"`
	LeadsBatch  bool                `json:"leads_batch"`
	Version     int64               `json:"version"`
	EntityType  contract.EntityType `json:"entity_type"`
	Operation   contract.Operation  `json:"operation"`
	SubjectID   uuid.NullUUID       `json:"subject_id"`
	SubjectName string              `json:"subject_name"`
	Differences merge.Differences   `json:"differences" gorm:"serializer:json"`
}

// TableName implements GORM's schema.Tabler.
func (Record) TableName() string {
	return "edits"
}

// RecordPhotoUpload adds an upload to Activity. Call it after giving item its new version.
func RecordPhotoUpload(tx *gorm.DB, locked *collection.Row, authorID, itemID uuid.UUID, itemName string) error {
	id := uuid.New()
	return tx.Create(&Record{
		CollectionID: locked.ID,
		ID:           id,
		AuthorID:     catalog.Reference(authorID),
		Result:       newAppliedResult(id.String(), locked.Version, merge.Outcome{}),
		BatchID:      catalog.Reference(id),
		LeadsBatch:   true,
		Version:      locked.Version,
		EntityType:   contract.EntityTypePhoto,
		Operation:    contract.OperationCreate,
		SubjectID:    catalog.Reference(itemID),
		SubjectName:  itemName,
	}).Error
}

// loadRecords returns the author and the result of each of editIDs that the log holds. OFFSET 0
// keeps one index lookup for each ID. With ANY, the planner reads the whole log of a collection
// that is newer than its statistics.
func loadRecords(tx *gorm.DB, collectionID uuid.UUID, editIDs []uuid.UUID) (map[uuid.UUID]*Record, error) {
	var records []*Record
	err := tx.Raw(`
		SELECT record.* FROM unnest(?::uuid[]) AS submitted (id), LATERAL (
			SELECT id, author_id, result FROM edits WHERE collection_id = ? AND id = submitted.id OFFSET 0
		) record`, catalog.IDArray(editIDs), collectionID).Scan(&records).Error
	recordsByID := make(map[uuid.UUID]*Record, len(editIDs))
	for _, record := range records {
		recordsByID[record.ID] = record
	}
	return recordsByID, err
}
