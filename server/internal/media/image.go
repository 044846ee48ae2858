// Package media checks, normalizes, stores and serves the photos of items.
package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"net/http"

	"github.com/kovidgoyal/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"
)

// Limits of an uploaded image.
const (
	MaxFileBytes  = 10 << 20
	MaxPixelCount = 25_000_000
)

const (
	maxEdgePixels       = 2048
	thumbnailEdgePixels = 400
	photoQuality        = 85
	thumbnailQuality    = 80

	// maxSourceEdgePixels bounds the resizer's tables, which grow with an edge and not the area.
	maxSourceEdgePixels = 1 << 15

	// decodePixelBudget bounds the pixels, and so the memory, of all images
	// that are decoded at one time.
	decodePixelBudget = 32_000_000
	// minDecodeWeight bounds the number of small images decoded at one time.
	minDecodeWeight = decodePixelBudget / 8
)

// Image is an upright photo without metadata, with its square thumbnail.
// Both are JPEG files.
type Image struct {
	Photo     []byte
	Thumbnail []byte
	Width     int
	Height    int
}

// Processor normalizes uploaded images within a fixed memory budget.
type Processor struct {
	decodeBudget *semaphore.Weighted
}

// NewProcessor returns a Processor with its whole budget free.
func NewProcessor() *Processor {
	return &Processor{decodeBudget: semaphore.NewWeighted(decodePixelBudget)}
}

// Normalize checks the size, type and declared dimensions of file before it
// decodes a pixel. An upright JPEG within maxEdgePixels keeps its compressed
// data, so it loses no quality; any other image is encoded again.
func (p *Processor) Normalize(ctx context.Context, file []byte) (Image, error) {
	source, err := inspectFile(file)
	if err != nil {
		return Image{}, err
	}

	weight := max(int64(source.pixelCount), minDecodeWeight)
	if err := p.decodeBudget.Acquire(ctx, weight); err != nil {
		return Image{}, fmt.Errorf("wait for the decode budget: %w", err)
	}
	defer p.decodeBudget.Release(weight)

	decoded, _, err := image.Decode(bytes.NewReader(source.data))
	if err != nil {
		return Image{}, fmt.Errorf("%w: %w", ErrUnsupportedImage, err)
	}

	photo := source.data
	if !source.isServable {
		decoded = flattenAlpha(applyOrientation(fitMaxEdge(decoded), source.orientation))
		if photo, err = encodeJPEG(decoded, photoQuality); err != nil {
			return Image{}, err
		}
	}

	size := decoded.Bounds().Size()
	edge := min(size.X, size.Y, thumbnailEdgePixels)
	thumbnail, err := encodeJPEG(imaging.Thumbnail(decoded, edge, edge, imaging.Box), thumbnailQuality)
	if err != nil {
		return Image{}, err
	}
	return Image{Photo: photo, Thumbnail: thumbnail, Width: size.X, Height: size.Y}, nil
}

// sourceImage is a file that passed every check that needs no decoding.
type sourceImage struct {
	data        []byte
	orientation int
	pixelCount  int
	// isServable reports that data can be stored without encoding it again.
	isServable bool
}

func inspectFile(file []byte) (sourceImage, error) {
	if len(file) > MaxFileBytes {
		return sourceImage{}, ErrFileTooLarge
	}

	source := sourceImage{data: file, orientation: orientationUpright}
	switch http.DetectContentType(file) {
	case "image/png", "image/webp":
	case "image/jpeg":
		segments, err := splitJPEG(file)
		if err != nil {
			return sourceImage{}, fmt.Errorf("%w: %w", ErrUnsupportedImage, err)
		}
		source.data = joinWithoutMetadata(segments)
		source.orientation = parseOrientation(findEXIF(segments))
	default:
		return sourceImage{}, ErrUnsupportedImage
	}

	config, _, err := image.DecodeConfig(bytes.NewReader(source.data))
	if err != nil {
		return sourceImage{}, fmt.Errorf("%w: %w", ErrUnsupportedImage, err)
	}
	if config.Width < 1 || config.Height < 1 {
		return sourceImage{}, ErrUnsupportedImage
	}
	if max(config.Width, config.Height) > maxSourceEdgePixels || config.Width*config.Height > MaxPixelCount {
		return sourceImage{}, ErrTooManyPixels
	}

	source.pixelCount = config.Width * config.Height
	source.isServable = bytes.HasPrefix(source.data, startOfImage) &&
		config.ColorModel != color.CMYKModel &&
		source.orientation == orientationUpright &&
		max(config.Width, config.Height) <= maxEdgePixels
	return source, nil
}

func fitMaxEdge(img image.Image) image.Image {
	size := img.Bounds().Size()
	longEdge := max(size.X, size.Y)
	if longEdge <= maxEdgePixels {
		return img
	}
	scale := func(edge int) int { return max(1, edge*maxEdgePixels/longEdge) }
	return imaging.Resize(img, scale(size.X), scale(size.Y), imaging.Linear)
}

// flattenAlpha draws img on white, because JPEG shows transparency as black.
func flattenAlpha(img image.Image) image.Image {
	if imaging.IsOpaque(img) {
		return img
	}
	size := img.Bounds().Size()
	return imaging.Overlay(imaging.New(size.X, size.Y, color.White), img, image.Point{}, 1)
}

func encodeJPEG(img image.Image, quality int) ([]byte, error) {
	// The encoder has a fast path for RGBA, which equals NRGBA when opaque.
	nrgba := imaging.AsNRGBA(img)
	opaque := &image.RGBA{Pix: nrgba.Pix, Stride: nrgba.Stride, Rect: nrgba.Rect}

	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, opaque, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
