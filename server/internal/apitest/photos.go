package apitest

import (
	"bytes"
	"mime/multipart"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media/mediatest"
)

// MediaCleanupJob is the name of the job that deletes unreferenced files.
const MediaCleanupJob = "media:delete-unreferenced"

// BuildMultipart returns a form with the text parts of fields, then file unless it is nil.
func BuildMultipart(t testing.TB, fields map[string]string, file []byte) RawBody {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	if file != nil {
		part, err := form.CreateFormFile("file", "upload")
		require.NoError(t, err)
		_, err = part.Write(file)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return RawBody{ContentType: form.FormDataContentType(), Reader: &body}
}

// UploadPhoto sends file to an item.
func (c *Client) UploadPhoto(itemID, publicID uuid.UUID, file []byte) *Response {
	c.t.Helper()
	return c.Post(PhotosPath(itemID), BuildMultipart(c.t, map[string]string{"publicId": publicID.String()}, file))
}

// AddPhoto uploads a small image to an item, and requires success.
func (c *Client) AddPhoto(itemID uuid.UUID) contract.UploadedPhoto {
	c.t.Helper()
	return Decode[contract.UploadedPhoto](c.UploadPhoto(itemID, uuid.New(), mediatest.NewJPEG(c.t, 64, 48)))
}

// DownloadBackup returns a collection's archive, and requires success.
func (c *Client) DownloadBackup(collectionID uuid.UUID) []byte {
	c.t.Helper()
	response := c.Get(CollectionPath(collectionID, "backup"))
	response.RequireSuccess()
	return response.Body
}

// RestoreBackup sends archive, to be restored as collectionID.
func (c *Client) RestoreBackup(collectionID uuid.UUID, archive []byte) *Response {
	c.t.Helper()
	return c.Post("/backups", BuildMultipart(c.t, map[string]string{"id": collectionID.String()}, archive))
}

// ListMediaFiles returns the path of every file in the media directory.
func (e *Environment) ListMediaFiles() []string {
	e.t.Helper()
	return mediatest.ListFiles(e.t, e.Settings["MEDIA_DIRECTORY"])
}

// PhotosPath returns /items/{id}/photos.
func PhotosPath(itemID uuid.UUID) string {
	return "/items/" + itemID.String() + "/photos"
}

// MediaPath returns /media/{publicId}.
func MediaPath(publicID uuid.UUID) string {
	return "/media/" + publicID.String()
}
