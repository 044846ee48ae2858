package api

import (
	"bytes"
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func measureDepthWithDecoder(document []byte) int {
	decoder := json.NewDecoder(bytes.NewReader(document))
	decoder.UseNumber()
	depth, maxDepth := 0, 0
	for {
		token, err := decoder.Token()
		if err != nil {
			return maxDepth
		}
		switch token {
		case json.Delim('['), json.Delim('{'):
			depth++
			maxDepth = max(maxDepth, depth)
		case json.Delim(']'), json.Delim('}'):
			depth--
		}
	}
}

func FuzzMeasureJSONDepth(f *testing.F) {
	for _, seed := range []string{`17`, `{"a": [[], {"b": []}]}`, `["[[\"[", "\\", []]`, `]]"`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, document []byte) {
		if depth := measureJSONDepth(document); json.Valid(document) {
			assert.Equal(t, measureDepthWithDecoder(document), depth)
		}
	})
}

func TestEveryLimitNamesAnOperation(t *testing.T) {
	operations, err := loadOperations()
	require.NoError(t, err)

	for id := range limitsByOperationID {
		assert.True(t, slices.ContainsFunc(operations, func(candidate *operation) bool { return candidate.id == id }), id)
	}
}
