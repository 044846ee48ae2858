// Package catalog defines the rows of a collection's content, and their limits. The JSON keys of a
// row are its column names, for database.InsertRows.
package catalog

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"stowbook.app/server/internal/contract"
)

// Timestamps maps a change key to the time of its last accepted update, in Unix milliseconds.
type Timestamps map[string]int64

// Deletion is the trash state of a container or an item. The zero value is a live row.
type Deletion struct {
	DeletedAt *time.Time    `json:"deleted_at"`
	DeletedBy uuid.NullUUID `json:"deleted_by"`
	// DeletedWith is the container whose recursive deletion included this row.
	DeletedWith uuid.NullUUID `json:"deleted_with"`
}

// IsDeleted reports whether the row is in the trash or purged.
func (d Deletion) IsDeleted() bool {
	return d.DeletedAt != nil
}

// Container is a row of the containers table.
type Container struct {
	ID           uuid.UUID     `json:"id"`
	CollectionID uuid.UUID     `json:"collection_id"`
	ParentID     uuid.NullUUID `json:"parent_id"`
	Name         string        `json:"name"`
	Note         string        `json:"note"`
	SortIndex    int           `json:"sort_index"`
	Timestamps   Timestamps    `json:"timestamps" gorm:"serializer:json"`
	Version      int64         `json:"version"`
	Deletion
	IsPurged bool `json:"is_purged"`
}

// Field is a row of the fields table.
type Field struct {
	ID           uuid.UUID            `json:"id"`
	CollectionID uuid.UUID            `json:"collection_id"`
	Label        string               `json:"label"`
	Type         contract.FieldType   `json:"type"`
	Mandatory    bool                 `json:"mandatory"`
	ShowInList   bool                 `json:"show_in_list"`
	Searchable   bool                 `json:"searchable"`
	MembersOnly  bool                 `json:"members_only"`
	IsCount      bool                 `json:"is_count"`
	ShowTotal    bool                 `json:"show_total"`
	IsDueDate    bool                 `json:"is_due_date"`
	Format       contract.FieldFormat `json:"format" gorm:"serializer:json"`
	SortOrder    int                  `json:"sort_order"`
	Timestamps   Timestamps           `json:"timestamps" gorm:"serializer:json"`
	Version      int64                `json:"version"`
	DeletedAt    *time.Time           `json:"deleted_at"`
	// IsPurged is true once no item holds a value of this deleted field.
	IsPurged bool `json:"is_purged"`
}

// Item is a row of the items table.
type Item struct {
	ID           uuid.UUID     `json:"id"`
	CollectionID uuid.UUID     `json:"collection_id"`
	ContainerID  uuid.NullUUID `json:"container_id"`
	Name         string        `json:"name"`
	Description  string        `json:"description"`
	// FieldValues maps a field ID to a string or a float64. An empty value has no key.
	FieldValues map[string]any `json:"field_values" gorm:"serializer:json"`
	// Tags is sorted.
	Tags       []string      `json:"tags" gorm:"serializer:json"`
	Timestamps Timestamps    `json:"timestamps" gorm:"serializer:json"`
	Version    int64         `json:"version"`
	CreatedBy  uuid.NullUUID `json:"created_by"`
	UpdatedAt  time.Time     `json:"updated_at"`
	Deletion
	IsPurged bool `json:"is_purged"`
}

// Photo is a row of the photos table. ID is the photo's publicId.
type Photo struct {
	ID           uuid.UUID     `json:"id"`
	CollectionID uuid.UUID     `json:"collection_id"`
	ItemID       uuid.UUID     `json:"item_id"`
	FileID       uuid.UUID     `json:"file_id"`
	Width        int           `json:"width"`
	Height       int           `json:"height"`
	SortOrder    int           `json:"sort_order"`
	Timestamps   Timestamps    `json:"timestamps" gorm:"serializer:json"`
	CreatedBy    uuid.NullUUID `json:"created_by"`
	CreatedAt    time.Time     `json:"created_at"`
	DeletedAt    *time.Time    `json:"deleted_at"`
}

// Reference returns id as the value of a nullable column.
func Reference(id uuid.UUID) uuid.NullUUID {
	return uuid.NullUUID{UUID: id, Valid: true}
}

// IDArray returns ids as one SQL parameter of type uuid[]. GORM would expand a slice into one
// parameter for each element.
func IDArray(ids []uuid.UUID) pq.StringArray {
	array := make(pq.StringArray, len(ids))
	for index, id := range ids {
		array[index] = id.String()
	}
	return array
}

// ToPointer returns the value of a nullable column as the API's types hold it.
func ToPointer(id uuid.NullUUID) *uuid.UUID {
	if !id.Valid {
		return nil
	}
	return &id.UUID
}
