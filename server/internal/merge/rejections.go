package merge

import (
	"fmt"
	"net/http"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
)

// ErrAlreadyExists rejects an edit that uses an ID a second time.
var ErrAlreadyExists = apierror.New(http.StatusConflict, contract.ErrorCodeAlreadyExists, "This has already been saved.")

var (
	errNotFound = apierror.NotFound()
	errCycle    = apierror.New(http.StatusConflict, contract.ErrorCodeContainerCycle, "A container cannot be moved inside itself.")

	errItemLimit      = newLimitError(catalog.MaxItemCount, "items")
	errContainerLimit = newLimitError(catalog.MaxContainerCount, "containers")
	errFieldLimit     = newLimitError(catalog.MaxFieldCount, "fields")
	errTagLimit       = apierror.InvalidField("tags", fmt.Sprintf("Use at most %d tags.", catalog.MaxTagCount))
)

func newLimitError(limit int, rowName string) *apierror.Error {
	return apierror.LimitExceeded(fmt.Sprintf("A collection can hold up to %d %s.", limit, rowName))
}
