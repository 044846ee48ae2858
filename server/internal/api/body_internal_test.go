package api

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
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
