package media_test

import (
	"encoding/binary"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/media"
	"stowbook.app/server/internal/media/mediatest"
)

// filesPerPhoto counts the full size and the thumbnail.
const filesPerPhoto = 2

func startWithItem(t *testing.T) (owner *apitest.Device, itemID uuid.UUID) {
	t.Helper()
	owner = apitest.StartOwner(t)
	return owner, owner.CreateItem("5 Francs", nil)
}

func deletePhoto(device *apitest.Device, publicID uuid.UUID) {
	device.Apply(apitest.NewEdit("delete", "photo", publicID, nil))
}

func TestUploadReachesTheNextPull(t *testing.T) {
	ana, itemID := startWithItem(t)
	replica := ana.Pull()

	uploaded := ana.AddPhoto(itemID)

	ana.PullInto(replica)
	assert.Equal(t, []contract.Photo{{PublicID: uploaded.PublicID, Width: 64, Height: 48}}, replica.Items[itemID].Photos)
	assert.Equal(t, uploaded.Version, replica.Version)
}

func TestUploadWithoutAnOrderGoesLast(t *testing.T) {
	ana, itemID := startWithItem(t)
	fields := map[string]string{"publicId": uuid.NewString(), "order": "7"}
	ana.Post(apitest.PhotosPath(itemID), apitest.BuildMultipart(t, fields, mediatest.NewJPEG(t, 8, 8))).RequireSuccess()

	assert.Equal(t, 8, ana.AddPhoto(itemID).Order)
}

func TestPhotoWithGPSTagsIsServedUprightWithoutThem(t *testing.T) {
	ana, itemID := startWithItem(t)
	upsideDown := mediatest.UprightQuadrants
	slices.Reverse(upsideDown[:])
	file := mediatest.EncodeJPEG(t, mediatest.DrawQuadrants(64, 48, upsideDown))
	publicID := uuid.New()
	ana.UploadPhoto(itemID, publicID, mediatest.InsertEXIF(file, mediatest.BuildEXIF(t, binary.BigEndian, 3))).RequireSuccess()

	for _, query := range []string{"", "?size=thumbnail"} {
		response := ana.Get(apitest.MediaPath(publicID) + query)

		assert.Equal(t, media.ContentType, response.Header.Get("Content-Type"))
		assert.Equal(t, mediatest.UprightQuadrants, mediatest.ReadQuadrants(t, response.Body))
		assert.NotContains(t, string(response.Body), mediatest.GPSAreaName)
	}
}

func TestRepeatedUploadMakesNoDuplicate(t *testing.T) {
	ana, itemID := startWithItem(t)
	first := ana.AddPhoto(itemID)

	second := apitest.Decode[contract.UploadedPhoto](ana.UploadPhoto(itemID, first.PublicID, mediatest.NewJPEG(t, 8, 8)))

	assert.Equal(t, first, second)
	assert.Len(t, ana.Server.ListMediaFiles(), filesPerPhoto)
}

func TestRepeatedUploadDoesNotReviveADeletedPhoto(t *testing.T) {
	ana, itemID := startWithItem(t)
	publicID := ana.AddPhoto(itemID).PublicID
	deletePhoto(ana, publicID)

	ana.UploadPhoto(itemID, publicID, mediatest.NewJPEG(t, 8, 8)).RequireSuccess()

	assert.Empty(t, ana.Pull().Items[itemID].Photos)
}

func TestRepeatedUploadSucceedsAfterItsAuthorIsDemoted(t *testing.T) {
	ana, itemID := startWithItem(t)
	ben := ana.SignUpMember("Ben", contract.RoleWRITE)
	publicID := ben.AddPhoto(itemID).PublicID
	ana.SetRole(ana.CollectionID, ben.Client, contract.RoleREAD)

	assert.True(t, ben.UploadPhoto(itemID, publicID, mediatest.NewJPEG(t, 8, 8)).IsSuccess())
}

func TestUploadCannotTakeAnotherItemsPublicID(t *testing.T) {
	ana, itemID := startWithItem(t)
	publicID := ana.AddPhoto(itemID).PublicID
	ben := ana.Server.SignUpOwner("Ben")

	response := ben.UploadPhoto(ben.CreateItem("Peas", nil), publicID, mediatest.NewJPEG(t, 8, 8))

	response.RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestUploadToAnItemInTheTrashReturnsWithIt(t *testing.T) {
	ana, itemID := startWithItem(t)
	ana.Apply(apitest.NewEdit("delete", "item", itemID, nil))

	ana.AddPhoto(itemID)

	ana.Apply(apitest.NewEdit("restore", "item", itemID, nil))
	assert.Len(t, ana.Pull().Items[itemID].Photos, 1)
}

// uploadWhileLocked starts one upload for each ID, and lets them pass the first check together.
func uploadWhileLocked(t *testing.T, device *apitest.Device, itemID uuid.UUID, publicIDs []uuid.UUID, beforeUnlock string) []int {
	t.Helper()
	server := device.Server
	tx := server.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	require.NoError(t, tx.Exec("SELECT FROM collections FOR NO KEY UPDATE").Error)

	var pendingResponses []func() *apitest.Response
	for index, publicID := range publicIDs {
		body := apitest.BuildMultipart(t, map[string]string{"publicId": publicID.String()}, mediatest.NewJPEG(t, 8, 8))
		client := device.WithServer(server.StartInstance())
		pendingResponses = append(pendingResponses, client.StartRequest(http.MethodPost, apitest.PhotosPath(itemID), body))
		server.WaitForBlockedSessions(index + 1)
	}
	require.NoError(t, tx.Exec(beforeUnlock).Commit().Error)

	var statuses []int
	for _, waitForResponse := range pendingResponses {
		statuses = append(statuses, waitForResponse().Status)
	}
	server.RunJob(apitest.MediaCleanupJob)
	return statuses
}

func TestOnlyOneOfTwoConcurrentUploadsBecomesTheTenthPhoto(t *testing.T) {
	ana, itemID := startWithItem(t)
	for range media.MaxPhotoCount - 1 {
		ana.AddPhoto(itemID)
	}

	statuses := uploadWhileLocked(t, ana, itemID, []uuid.UUID{uuid.New(), uuid.New()}, "SELECT")

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	assert.Len(t, ana.Server.ListMediaFiles(), media.MaxPhotoCount*filesPerPhoto)
}

func TestConcurrentRepeatsKeepOnePhoto(t *testing.T) {
	ana, itemID := startWithItem(t)
	publicID := uuid.New()

	statuses := uploadWhileLocked(t, ana, itemID, []uuid.UUID{publicID, publicID}, "SELECT")

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Len(t, ana.Server.ListMediaFiles(), filesPerPhoto)
}

func TestUploadIsRefusedWhenItsAuthorIsDemotedDuringIt(t *testing.T) {
	ana, itemID := startWithItem(t)
	ben := ana.SignUpMember("Ben", contract.RoleWRITE)

	statuses := uploadWhileLocked(t, ben, itemID, []uuid.UUID{uuid.New()}, "UPDATE memberships SET role = 'READ' WHERE role = 'WRITE'")

	assert.Equal(t, []int{http.StatusForbidden}, statuses)
	assert.Empty(t, ana.Server.ListMediaFiles())
}

func TestDeletingAPhotoMakesRoomForAnother(t *testing.T) {
	ana, itemID := startWithItem(t)
	var last contract.UploadedPhoto
	for range media.MaxPhotoCount {
		last = ana.AddPhoto(itemID)
	}
	file := mediatest.NewJPEG(t, 8, 8)
	ana.UploadPhoto(itemID, uuid.New(), file).RequireError(http.StatusConflict, contract.ErrorCodeLimitExceeded)

	deletePhoto(ana, last.PublicID)

	ana.UploadPhoto(itemID, uuid.New(), file).RequireSuccess()
}

func TestUploadRefusesAnUnusableFile(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	cases := map[string]struct {
		file   []byte
		status int
		code   contract.ErrorCode
	}{
		"empty":              {[]byte{}, http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedMediaType},
		"not an image":       {[]byte("<html>"), http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedMediaType},
		"over 10 MB":         {make([]byte, media.MaxFileBytes+1), http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge},
		"over 25 megapixels": {mediatest.DeclareDimensions(t, 65535, 65535), http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			ana := server.WithTest(t).SignUpOwner("Ana")

			response := ana.UploadPhoto(ana.CreateItem("5 Francs", nil), uuid.New(), testCase.file)

			response.RequireError(testCase.status, testCase.code)
		})
	}
	assert.Empty(t, server.ListMediaFiles())
}

func TestUploadNamesAnInvalidPart(t *testing.T) {
	ana, itemID := startWithItem(t)
	file, publicID := mediatest.NewJPEG(t, 8, 8), uuid.NewString()
	cases := []struct {
		partName string
		fields   map[string]string
		file     []byte
	}{
		{"publicId", nil, file},
		{"publicId", map[string]string{"publicId": "../../etc"}, file},
		{"order", map[string]string{"publicId": publicID, "order": "1.5"}, file},
		{"order", map[string]string{"publicId": publicID, "order": "2147483648"}, file},
		{"file", map[string]string{"publicId": publicID}, nil},
	}
	for _, testCase := range cases {
		ana.Post(apitest.PhotosPath(itemID), apitest.BuildMultipart(t, testCase.fields, testCase.file)).RequireFieldError(testCase.partName)
	}
}

func TestUploadRefusesAMalformedForm(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	form := apitest.BuildMultipart(t, nil, mediatest.NewJPEG(t, 64, 48))
	bodies := map[string]apitest.RawBody{
		"no boundary": {ContentType: "multipart/form-data", Reader: strings.NewReader("text")},
		"not a form":  {ContentType: form.ContentType, Reader: strings.NewReader("text")},
		"truncated":   {ContentType: form.ContentType, Reader: io.LimitReader(form.Reader, 400)},
	}
	for name, body := range bodies {
		t.Run(name, func(t *testing.T) {
			ana := server.WithTest(t).SignUpOwner("Ana")

			response := ana.Post(apitest.PhotosPath(ana.CreateItem("5 Francs", nil)), body)

			response.RequireError(http.StatusBadRequest, contract.ErrorCodeValidationFailed)
		})
	}
}

func TestPhotoOfADeletedItemIsServedOnlyToMembers(t *testing.T) {
	ana, itemID := startWithItem(t)
	path := apitest.MediaPath(ana.AddPhoto(itemID).PublicID)
	ana.SetPublic(ana.CollectionID, true)
	viewer := ana.Server.SignUp("Cleo")
	viewer.Get(path).RequireSuccess()

	ana.Apply(apitest.NewEdit("delete", "item", itemID, nil))

	viewer.Get(path).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
	ana.Get(path).RequireSuccess()
}

func TestDeletedPhotoIsNotServed(t *testing.T) {
	ana, itemID := startWithItem(t)
	publicID := ana.AddPhoto(itemID).PublicID

	deletePhoto(ana, publicID)

	ana.Get(apitest.MediaPath(publicID)).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func BenchmarkUpload(b *testing.B) {
	ana := apitest.Start(b).SignUpOwner("Ana")
	file := mediatest.EncodeJPEG(b, mediatest.DrawNoise(2048, 1536, 24))
	for b.Loop() {
		b.StopTimer()
		itemID := ana.CreateItem("5 Francs", nil)
		b.StartTimer()
		ana.UploadPhoto(itemID, uuid.New(), file).RequireSuccess()
	}
}
