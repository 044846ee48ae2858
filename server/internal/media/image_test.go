package media

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"slices"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/media/mediatest"
)

func normalizeFile(t *testing.T, file []byte) Image {
	t.Helper()
	img, err := NewProcessor().Normalize(t.Context(), file)
	require.NoError(t, err)
	return img
}

func readDimensions(t *testing.T, file []byte) image.Point {
	t.Helper()
	config, err := jpeg.DecodeConfig(bytes.NewReader(file))
	require.NoError(t, err)
	return image.Pt(config.Width, config.Height)
}

func TestNormalizeMakesEveryOrientationUpright(t *testing.T) {
	// For each orientation: the upright quadrant that each stored quadrant holds.
	storedQuadrants := map[uint16][4]int{
		1: {0, 1, 2, 3}, 2: {1, 0, 3, 2}, 3: {3, 2, 1, 0}, 4: {2, 3, 0, 1},
		5: {0, 2, 1, 3}, 6: {1, 3, 0, 2}, 7: {3, 1, 2, 0}, 8: {2, 0, 3, 1},
	}
	for orientation, indexes := range storedQuadrants {
		for _, order := range []binary.ByteOrder{binary.BigEndian, binary.LittleEndian} {
			t.Run(fmt.Sprint(orientation, order), func(t *testing.T) {
				var colors [4]color.NRGBA
				for stored, upright := range indexes {
					colors[stored] = mediatest.UprightQuadrants[upright]
				}
				width, height := 96, 64
				if orientation >= 5 {
					width, height = height, width
				}
				file := mediatest.EncodeJPEG(t, mediatest.DrawQuadrants(width, height, colors))

				img := normalizeFile(t, mediatest.InsertEXIF(file, mediatest.BuildEXIF(t, order, orientation)))

				assert.Equal(t, image.Pt(96, 64), image.Pt(img.Width, img.Height))
				assert.Equal(t, mediatest.UprightQuadrants, mediatest.ReadQuadrants(t, img.Photo))
				assert.Equal(t, mediatest.UprightQuadrants, mediatest.ReadQuadrants(t, img.Thumbnail))
			})
		}
	}
}

func TestNormalizeRemovesMetadata(t *testing.T) {
	file := mediatest.NewJPEG(t, 64, 48)
	location := []byte(mediatest.GPSAreaName)
	endOffset := len(file) - len(endOfImage)
	files := map[string][]byte{
		"EXIF, upright":          mediatest.InsertEXIF(file, mediatest.BuildEXIF(t, binary.BigEndian, 1)),
		"EXIF, rotated":          mediatest.InsertEXIF(file, mediatest.BuildEXIF(t, binary.BigEndian, 6)),
		"XMP":                    mediatest.InsertSegment(file, markerApp1, location),
		"IPTC":                   mediatest.InsertSegment(file, 0xed, location),
		"multi-picture index":    mediatest.InsertSegment(file, markerApp2, location),
		"comment":                mediatest.InsertSegment(file, markerComment, location),
		"comment after the scan": slices.Concat(file[:endOffset], []byte{0xff, markerComment, 0, byte(len(mediatest.GPSAreaName) + 2)}, location, endOfImage),
		"appended data":          slices.Concat(file, location),
	}
	for name, file := range files {
		t.Run(name, func(t *testing.T) {
			require.Contains(t, string(file), mediatest.GPSAreaName)

			img := normalizeFile(t, file)

			assert.NotContains(t, string(img.Photo), mediatest.GPSAreaName)
			assert.NotContains(t, string(img.Thumbnail), mediatest.GPSAreaName)
		})
	}
}

func TestNormalizeKeepsAnUprightJPEGAndItsColorProfile(t *testing.T) {
	file := mediatest.InsertSegment(mediatest.NewJPEG(t, 64, 48), markerApp2, []byte("ICC_PROFILE\x00\x01\x01"))

	assert.Equal(t, file, normalizeFile(t, file).Photo)
}

func TestNormalizeAcceptsDamagedEXIF(t *testing.T) {
	blocks := map[string]string{
		"empty":                   "",
		"not TIFF":                "not a TIFF structure",
		"directory out of bounds": "MM\x00\x2a\xff\xff\xff\xff",
		"truncated directory":     "MM\x00\x2a\x00\x00\x00\x08\xff\xff\x01\x12",
		"directory cycle":         "MM\x00\x2a\x00\x00\x00\x08\x00\x00\x00\x00\x00\x0e\x00\x00\x00\x00\x00\x08",
		"unknown orientation":     string(mediatest.BuildEXIF(t, binary.BigEndian, 9)),
	}
	for name, block := range blocks {
		t.Run(name, func(t *testing.T) {
			img := normalizeFile(t, mediatest.InsertEXIF(mediatest.NewJPEG(t, 64, 48), []byte(block)))

			assert.Equal(t, mediatest.UprightQuadrants, mediatest.ReadQuadrants(t, img.Photo))
		})
	}
}

func TestNormalizeLimitsTheLongEdge(t *testing.T) {
	sizes := map[image.Point]image.Point{
		{X: 2048, Y: 16}: {X: 2048, Y: 16},
		{X: 4096, Y: 32}: {X: 2048, Y: 16},
		{X: 1, Y: 9000}:  {X: 1, Y: 2048},
	}
	for size, expected := range sizes {
		img := normalizeFile(t, mediatest.NewJPEG(t, size.X, size.Y))

		assert.Equal(t, expected, readDimensions(t, img.Photo))
		assert.Equal(t, expected, image.Pt(img.Width, img.Height))
	}
}

func TestNormalizeMakesASquareThumbnail(t *testing.T) {
	img := normalizeFile(t, mediatest.NewJPEG(t, 600, 450))

	assert.Equal(t, image.Pt(400, 400), readDimensions(t, img.Thumbnail))
}

func TestNormalizeDrawsTransparencyAsWhite(t *testing.T) {
	img := normalizeFile(t, mediatest.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 32, 32))))

	white := color.NRGBA{R: 255, G: 255, B: 255, A: 255}
	assert.Equal(t, [4]color.NRGBA{white, white, white, white}, mediatest.ReadQuadrants(t, img.Photo))
}

func TestNormalizeRefusesBeforeDecoding(t *testing.T) {
	file := mediatest.NewJPEG(t, 64, 48)
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	manyScans := file
	for range maxScanCount {
		manyScans = mediatest.InsertSegment(manyScans, markerStartOfScan, nil)
	}
	cases := map[string]struct {
		file     []byte
		expected error
	}{
		"empty file":          {nil, ErrUnsupportedImage},
		"text":                {[]byte("name,value\n"), ErrUnsupportedImage},
		"SVG":                 {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), ErrUnsupportedImage},
		"GIF":                 {gifFile.Bytes(), ErrUnsupportedImage},
		"truncated JPEG":      {file[:len(file)-10], ErrUnsupportedImage},
		"zero height":         {mediatest.DeclareDimensions(t, 16, 0), ErrUnsupportedImage},
		"too many scans":      {manyScans, ErrUnsupportedImage},
		"over 10 MB":          {slices.Concat(file, make([]byte, MaxFileBytes)), ErrFileTooLarge},
		"extremely long edge": {mediatest.DeclareDimensions(t, maxSourceEdgePixels+1, 1), ErrTooManyPixels},
		"over 25 megapixels":  {mediatest.DeclareDimensions(t, 5001, 5000), ErrTooManyPixels},
	}
	// Decoding is impossible without a budget, and waiting for one fails at once.
	processor := NewProcessor()
	require.True(t, processor.decodeBudget.TryAcquire(decodePixelBudget))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := processor.Normalize(ctx, testCase.file)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestNormalizeRefusesMissingPixelData(t *testing.T) {
	_, err := NewProcessor().Normalize(t.Context(), mediatest.DeclareDimensions(t, 640, 480))

	assert.ErrorIs(t, err, ErrUnsupportedImage)
}

func TestNormalizeWaitsForTheDecodeBudget(t *testing.T) {
	file := mediatest.NewJPEG(t, 16, 16)
	synctest.Test(t, func(t *testing.T) {
		processor := NewProcessor()
		require.True(t, processor.decodeBudget.TryAcquire(decodePixelBudget))
		results := make(chan error, 1)
		go func() {
			_, err := processor.Normalize(t.Context(), file)
			results <- err
		}()

		synctest.Wait()
		require.Empty(t, results)
		processor.decodeBudget.Release(decodePixelBudget)

		assert.NoError(t, <-results)
	})
}

func FuzzInspectFile(f *testing.F) {
	file := mediatest.NewJPEG(f, 16, 16)
	f.Add(file)
	f.Add(mediatest.InsertEXIF(file, mediatest.BuildEXIF(f, binary.LittleEndian, 6)))
	f.Fuzz(func(t *testing.T, file []byte) {
		source, err := inspectFile(file)
		if err != nil || !source.isServable {
			return
		}
		segments, err := splitJPEG(source.data)
		require.NoError(t, err)
		assert.False(t, slices.ContainsFunc(segments, jpegSegment.isMetadata))
	})
}

func BenchmarkNormalize(b *testing.B) {
	upright := mediatest.EncodeJPEG(b, mediatest.DrawNoise(2048, 1536, 24))
	files := map[string][]byte{
		"upright": upright,
		"rotated": mediatest.InsertEXIF(upright, mediatest.BuildEXIF(b, binary.BigEndian, 6)),
	}
	for name, file := range files {
		b.Run(name, func(b *testing.B) {
			processor := NewProcessor()
			for b.Loop() {
				_, err := processor.Normalize(b.Context(), file)
				require.NoError(b, err)
			}
		})
	}
}
