package api

import (
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"stowbook.app/server/internal/apierror"
)

const maxTextPartBytes = 128

// partReader marks a failed read as the client's error.
type partReader struct {
	*multipart.Part
}

func (r partReader) Read(buffer []byte) (int, error) {
	count, err := r.Part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return count, echo.ErrBadRequest.Wrap(err)
	}
	return count, err
}

// visitParts calls visit with each part of body, in order, until it reports that it is done.
func visitParts(body *multipart.Reader, visit func(name string, part io.Reader) (isDone bool, err error)) error {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return echo.ErrBadRequest.Wrap(err)
		}
		if isDone, err := visit(part.FormName(), partReader{part}); isDone || err != nil {
			return err
		}
	}
}

func readTextPart(part io.Reader) (string, error) {
	text, err := io.ReadAll(io.LimitReader(part, maxTextPartBytes))
	return string(text), err
}

func readUUIDPart(name string, part io.Reader) (uuid.UUID, error) {
	text, err := readTextPart(part)
	if err != nil {
		return uuid.Nil, err
	}
	id, err := uuid.Parse(text)
	if err != nil || id == uuid.Nil {
		return uuid.Nil, apierror.InvalidField(name, "Must be a UUID.")
	}
	return id, nil
}

func newMissingPartError(name string) error {
	return apierror.InvalidField(name, "This part is required.")
}
