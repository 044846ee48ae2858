package api

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryLimitNamesAnOperation(t *testing.T) {
	operations, err := loadOperations()
	require.NoError(t, err)

	for id := range limitsByOperationID {
		assert.True(t, slices.ContainsFunc(operations, func(candidate *operation) bool { return candidate.id == id }), id)
	}
}

func TestOperationPastItsTimeoutIsUnavailable(t *testing.T) {
	router := echo.NewWithConfig(echo.Config{HTTPErrorHandler: (&Server{Logger: slog.New(slog.DiscardHandler)}).writeError})
	slow := &operation{operationLimits: operationLimits{timeout: time.Millisecond}}
	router.GET("/", func(c *echo.Context) error {
		<-c.Request().Context().Done()
		return c.Request().Context().Err()
	}, slow.applyTimeout)
	server := httptest.NewServer(router)
	defer server.Close()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL, nil)
	require.NoError(t, err)

	response, err := server.Client().Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}
