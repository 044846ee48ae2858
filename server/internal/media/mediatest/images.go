// Package mediatest generates image files for tests.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// GPSAreaName is the text in the GPS directory of the EXIF blocks built here.
const GPSAreaName = "Rue de Rivoli"

// UprightQuadrants are the colors of DrawQuadrants in reading order.
var UprightQuadrants = [4]color.NRGBA{
	{R: 255, A: 255},
	{G: 255, A: 255},
	{B: 255, A: 255},
	{R: 255, G: 255, A: 255},
}

// DrawQuadrants returns an image with one of colors in each quadrant, in reading order.
func DrawQuadrants(width, height int, colors [4]color.NRGBA) *image.NRGBA {
	img := image.NewNRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			img.SetNRGBA(x, y, colors[2*(2*y/height)+2*x/width])
		}
	}
	return img
}

// DrawNoise returns a gradient whose channels vary randomly by up to amplitude.
func DrawNoise(width, height, amplitude int) *image.NRGBA {
	random := rand.New(rand.NewPCG(1, 1)) // A fixed seed makes the fixture repeatable.
	addNoise := func(level int) uint8 { return uint8((level + random.IntN(amplitude)) & 0xff) }
	img := image.NewNRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			img.SetNRGBA(x, y, color.NRGBA{R: addNoise(200 * x / width), G: addNoise(200 * y / height), B: addNoise(90), A: 255})
		}
	}
	return img
}

// ReadQuadrants decodes a JPEG file and returns the color at the center of each
// quadrant, with every channel rounded to 0 or 255.
func ReadQuadrants(t testing.TB, file []byte) [4]color.NRGBA {
	t.Helper()
	img, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)

	round := func(channel uint32) uint8 {
		if channel < 0x8000 {
			return 0
		}
		return 255
	}
	size := img.Bounds().Size()
	var colors [4]color.NRGBA
	for index := range colors {
		r, g, b, _ := img.At(size.X*(1+2*(index%2))/4, size.Y*(1+2*(index/2))/4).RGBA()
		colors[index] = color.NRGBA{R: round(r), G: round(g), B: round(b), A: 255}
	}
	return colors
}

// NewJPEG returns an upright JPEG file of UprightQuadrants.
func NewJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodeJPEG(t, DrawQuadrants(width, height, UprightQuadrants))
}

// EncodeJPEG returns img as a JPEG file without metadata.
func EncodeJPEG(t testing.TB, img image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, img, &jpeg.Options{Quality: 85}))
	return buffer.Bytes()
}

// EncodePNG returns img as a PNG file.
func EncodePNG(t testing.TB, img image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, img))
	return buffer.Bytes()
}

// InsertSegment returns the JPEG file with a segment after its start marker.
func InsertSegment(file []byte, marker byte, payload []byte) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xff, marker}, uint16((len(payload)+2)&0xffff))
	return slices.Concat(file[:2], header, payload, file[2:])
}

// InsertEXIF returns the JPEG file with tiff as its EXIF block.
func InsertEXIF(file, tiff []byte) []byte {
	return InsertSegment(file, 0xe1, append([]byte("Exif\x00\x00"), tiff...))
}

// BuildEXIF returns a TIFF structure with orientation and a GPS directory.
func BuildEXIF(t testing.TB, order binary.ByteOrder, orientation uint16) []byte {
	t.Helper()
	const (
		typeShort, typeLong, typeUndefined = uint16(3), uint16(4), uint16(7)
		gpsDirectoryOffset, gpsTextOffset  = uint32(38), uint32(56)
	)
	signature := []byte("MM")
	if order == binary.LittleEndian {
		signature = []byte("II")
	}
	var buffer bytes.Buffer
	for _, value := range []any{
		signature, uint16(42), uint32(8),
		uint16(2),
		uint16(0x0112), typeShort, uint32(1), orientation, uint16(0), // Orientation
		uint16(0x8825), typeLong, uint32(1), gpsDirectoryOffset, // GPSInfo
		uint32(0),
		uint16(1),
		uint16(0x001c), typeUndefined, uint32(len(GPSAreaName)), gpsTextOffset, // GPSAreaInformation
		uint32(0),
		[]byte(GPSAreaName),
	} {
		require.NoError(t, binary.Write(&buffer, order, value))
	}
	return buffer.Bytes()
}

// DeclareDimensions returns a small JPEG file whose header declares another size.
func DeclareDimensions(t testing.TB, width, height uint16) []byte {
	t.Helper()
	file := NewJPEG(t, 16, 16)
	_, frameHeader, isFound := bytes.Cut(file, []byte{0xff, 0xc0})
	require.True(t, isFound)
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return file
}
