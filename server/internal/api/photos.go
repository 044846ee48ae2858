package api

import (
	"context"
	"io"
	"mime/multipart"
	"strconv"

	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media"
)

// A photo never changes, but a shared cache must not serve it to another user.
const mediaCacheControl = "private, max-age=31536000, immutable"

// UploadPhoto adds a photo to an item.
func (s *Server) UploadPhoto(ctx context.Context, request contract.UploadPhotoRequestObject) (contract.UploadPhotoResponseObject, error) {
	userID := getUserID(ctx)
	if err := s.Photos.Uploads.Acquire(userID); err != nil {
		return nil, err
	}
	defer s.Photos.Uploads.Release(userID)

	upload := media.Upload{UserID: userID, ItemID: request.ID}
	if err := bindUpload(request.Body, &upload); err != nil {
		return nil, err
	}
	photo, err := s.Photos.AddPhoto(ctx, upload)
	return contract.UploadPhoto201JSONResponse(photo), err
}

// GetMedia serves a photo or its thumbnail.
func (s *Server) GetMedia(ctx context.Context, request contract.GetMediaRequestObject) (contract.GetMediaResponseObject, error) {
	size := media.SizeOriginal
	if valueOrZero(request.Params.Size) == contract.MediaSizeThumbnail {
		size = media.SizeThumbnail
	}
	file, err := s.Photos.OpenPhoto(ctx, getUserID(ctx), request.PublicID, size)
	if err != nil {
		return nil, err
	}
	return contract.GetMedia200ImageJpegResponse{
		Body:          file,
		ContentLength: file.Size(),
		Headers:       contract.GetMedia200ResponseHeaders{CacheControl: mediaCacheControl},
	}, nil
}

func bindUpload(body *multipart.Reader, upload *media.Upload) error {
	err := visitParts(body, func(name string, part io.Reader) (isDone bool, err error) {
		switch name {
		case "publicId":
			upload.PublicID, err = readUUIDPart(name, part)
		case "order":
			upload.Order, err = readOrderPart(part)
		case "file":
			upload.File, err = io.ReadAll(part)
		}
		return false, err
	})
	switch {
	case err != nil:
		return err
	case upload.PublicID == uuid.Nil:
		return newMissingPartError("publicId")
	case upload.File == nil:
		return newMissingPartError("file")
	default:
		return nil
	}
}

func readOrderPart(part io.Reader) (*int, error) {
	text, err := readTextPart(part)
	if err != nil {
		return nil, err
	}
	order, err := strconv.ParseInt(text, 10, 32)
	if err != nil {
		return nil, apierror.InvalidField("order", "Must be a 32-bit integer.")
	}
	return new(int(order)), nil
}
