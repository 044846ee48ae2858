package collection

import (
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
)

// Limits on a collection's own text, in code points.
const (
	MaxNameLength        = 80
	MaxDescriptionLength = 1000
)

// Row is a row of the collections table.
type Row struct {
	ID             uuid.UUID
	Name           string
	SearchName     string
	Description    string
	Icon           string
	Color          string
	IsPublic       bool
	Version        int64
	ItemCount      int
	ContainerCount int
	FieldCount     int
	// ServerTime is the highest serverTime that a push has used, in Unix milliseconds.
	ServerTime int64
	// Timestamps holds the timestamp of the last update of each edit key.
	Timestamps map[string]int64 `gorm:"serializer:json"`
	Deleted    bool
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// TableName implements GORM's schema.Tabler.
func (Row) TableName() string {
	return "collections"
}

// BeforeSave is the GORM hook that derives SearchName from Name.
func (r *Row) BeforeSave(*gorm.DB) error {
	r.SearchName = FoldName(r.Name)
	return nil
}

// NextVersion increments the version counter and returns its new value.
func (r *Row) NextVersion() int64 {
	r.Version++
	return r.Version
}

// FoldName removes case and accents from name, for searching and ordering.
func FoldName(name string) string {
	withoutAccents := strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) {
			return -1
		}
		return r
	}, norm.NFD.String(name))
	return cases.Fold().String(withoutAccents)
}
