package api

import (
	"context"
	"io"
	"mime"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"stowbook.app/server/internal/contract"
)

// streamedBackup writes the archive straight to the connection.
type streamedBackup func(http.ResponseWriter) error

func (write streamedBackup) VisitDownloadBackupResponse(response http.ResponseWriter) error {
	return write(response)
}

// DownloadBackup streams a collection as a ZIP archive.
func (s *Server) DownloadBackup(ctx context.Context, request contract.DownloadBackupRequestObject) (contract.DownloadBackupResponseObject, error) {
	return streamedBackup(func(response http.ResponseWriter) error {
		return s.Backups.Export(ctx, getUserID(ctx), request.ID, func(fileName string) io.Writer {
			header := response.Header()
			header.Set(echo.HeaderContentType, "application/zip")
			header.Set(echo.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
			header.Set(echo.HeaderCacheControl, "no-store")
			response.WriteHeader(http.StatusOK)
			return response
		})
	}), nil
}

// RestoreBackup creates a collection from an archive.
func (s *Server) RestoreBackup(ctx context.Context, request contract.RestoreBackupRequestObject) (contract.RestoreBackupResponseObject, error) {
	collectionID := uuid.New()
	var file io.Reader
	err := visitParts(request.Body, func(name string, part io.Reader) (isDone bool, err error) {
		switch name {
		case "id":
			collectionID, err = readUUIDPart(name, part)
		case "file":
			file = part
		}
		return file != nil, err
	})
	if err != nil {
		return nil, err
	}
	if file == nil {
		return nil, newMissingPartError("file")
	}
	restored, err := s.Backups.Restore(ctx, getUserID(ctx), collectionID, file)
	return contract.RestoreBackup201JSONResponse(restored), err
}
