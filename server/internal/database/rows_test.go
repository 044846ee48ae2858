package database_test

import (
	"encoding/json"
	"maps"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/schema"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/editlog"
)

// InsertRows would write NULL to a column whose JSON key is misspelled.
func TestJSONKeysOfEachRowAreItsColumnNames(t *testing.T) {
	for _, row := range []any{catalog.Container{}, catalog.Field{}, catalog.Item{}, catalog.Photo{}, editlog.Record{}} {
		model, err := schema.Parse(row, &sync.Map{}, schema.NamingStrategy{})
		require.NoError(t, err)
		encoded, err := json.Marshal(row)
		require.NoError(t, err)
		var members map[string]any
		require.NoError(t, json.Unmarshal(encoded, &members))

		assert.ElementsMatch(t, model.DBNames, slices.Collect(maps.Keys(members)), model.Table)
	}
}
