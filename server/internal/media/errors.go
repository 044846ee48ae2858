package media

import (
	"errors"
	"fmt"
	"net/http"
	"syscall"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
)

// Errors for an image that is refused.
var (
	ErrFileTooLarge     = fmt.Errorf("file exceeds %d bytes", MaxFileBytes)
	ErrTooManyPixels    = fmt.Errorf("image exceeds %d pixels, or %d on one edge", MaxPixelCount, maxSourceEdgePixels)
	ErrUnsupportedImage = errors.New("file is not a valid JPEG, PNG or WebP image")
)

// Errors of file storage.
var (
	ErrFileMissing        = errors.New("media file does not exist")
	ErrStorageUnavailable = errors.New("media storage is unavailable")
)

// ToAPIError returns the API's form of an error of this package, and any other error unchanged.
func ToAPIError(err error) error {
	switch {
	case errors.Is(err, ErrFileTooLarge):
		return apierror.PayloadTooLarge(fmt.Sprintf("A photo can be up to %d MB.", MaxFileBytes>>20))
	case errors.Is(err, ErrTooManyPixels):
		return apierror.PayloadTooLarge(fmt.Sprintf("A photo can have up to %d megapixels.", MaxPixelCount/1_000_000))
	case errors.Is(err, ErrUnsupportedImage):
		return apierror.New(http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedMediaType,
			"This file is not a JPEG, PNG or WebP image.")
	case errors.Is(err, ErrFileMissing):
		return apierror.NotFound()
	case errors.Is(err, ErrStorageUnavailable):
		// The request's log record keeps the cause.
		return fmt.Errorf("%w: %w", classifyStorageFailure(err), err)
	default:
		return err
	}
}

func classifyStorageFailure(err error) *apierror.Error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG) {
		return apierror.New(http.StatusInsufficientStorage, contract.ErrorCodeStorageFull, "The server is out of space.")
	}
	return apierror.Unavailable()
}
