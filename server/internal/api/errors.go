package api

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

// statusClientClosedRequest is the conventional log status of a request that its client abandoned.
const statusClientClosedRequest = 499

// writeError is the one place where an error becomes a response.
func (s *Server) writeError(c *echo.Context, err error) {
	ctx := c.Request().Context()
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		s.Logger.WarnContext(ctx, "response aborted", "route", describeRoute(c), "error", err)
		// Aborting tells the client that the body, such as a streamed backup, is incomplete.
		panic(http.ErrAbortHandler)
	}

	apiError := toAPIError(err)
	if apiError.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	body := contract.Error{Code: apiError.Code, Message: apiError.Message, FieldErrors: apiError.FieldErrors}
	if err := c.JSON(apiError.Status, body); err != nil {
		s.Logger.DebugContext(ctx, "client did not receive the error response", "error", err)
	}
}

func toAPIError(err error) *apierror.Error {
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		return apiError
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.PayloadTooLarge(fmt.Sprintf("The request is larger than %d bytes.", tooLarge.Limit))
	}
	switch status := echo.StatusCode(err); {
	case status == http.StatusBadRequest || errors.Is(err, http.ErrMissingBoundary):
		return apierror.BadRequest("The request is malformed.")
	case status == http.StatusNotFound:
		// Not not_found: the app takes that code as the loss of a collection.
		return apierror.New(status, contract.ErrorCodeUnknownRoute, "This server has no such route.")
	case status == http.StatusMethodNotAllowed:
		return apierror.New(status, contract.ErrorCodeUnknownRoute, "This route does not take that method.")
	case status == http.StatusUnsupportedMediaType:
		return apierror.New(status, contract.ErrorCodeUnsupportedMediaType, "This route does not take that Content-Type.")
	case errors.Is(err, context.Canceled):
		return apierror.New(statusClientClosedRequest, contract.ErrorCodeUnavailable, "The request was cancelled.")
	case errors.Is(err, context.DeadlineExceeded) || database.IsTransient(err):
		return apierror.Unavailable()
	default:
		return apierror.New(http.StatusInternalServerError, contract.ErrorCodeInternalError, "Something went wrong on the server.")
	}
}
