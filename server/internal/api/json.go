package api

import (
	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/labstack/echo/v5"
)

// jsonSerializer decodes with the rules of encoding/json on the engine of encoding/json/v2, which
// splits a push into its edits several times faster.
type jsonSerializer struct {
	echo.DefaultJSONSerializer
}

// Deserialize implements echo.JSONSerializer.
func (jsonSerializer) Deserialize(c *echo.Context, target any) error {
	body, err := readBody(c.Request())
	if err == nil {
		err = jsonv1.Unmarshal(body, target)
	}
	if err != nil {
		return echo.ErrBadRequest.Wrap(err)
	}
	return nil
}
