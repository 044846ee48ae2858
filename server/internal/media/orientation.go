package media

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

const (
	orientationUpright = 1
	orientationTag     = 0x0112

	tiffHeaderBytes      = 8
	tiffEntryBytes       = 12
	tiffValueOffset      = 8
	tiffCountBytes       = 2
	tiffIFDPointerOffset = 4
)

// orientationTransforms maps an EXIF orientation to the transform that undoes it.
var orientationTransforms = map[int]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(img image.Image, orientation int) image.Image {
	if transform, ok := orientationTransforms[orientation]; ok {
		return transform(img)
	}
	return img
}

// parseOrientation returns the orientation in the first directory of tiff, or
// orientationUpright when it is absent or damaged. It follows no other offset:
// imaging's EXIF parser does, and so fails on damage elsewhere in the block.
func parseOrientation(tiff []byte) int {
	if len(tiff) < tiffHeaderBytes {
		return orientationUpright
	}
	var order binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		order = binary.LittleEndian
	}

	directoryOffset := int64(order.Uint32(tiff[tiffIFDPointerOffset:]))
	if directoryOffset+tiffCountBytes > int64(len(tiff)) {
		return orientationUpright
	}
	entryCount := int(order.Uint16(tiff[directoryOffset:]))
	entries := tiff[directoryOffset+tiffCountBytes:]

	for index := range min(entryCount, len(entries)/tiffEntryBytes) {
		entry := entries[index*tiffEntryBytes:]
		value := int(order.Uint16(entry[tiffValueOffset:]))
		if order.Uint16(entry) == orientationTag && orientationTransforms[value] != nil {
			return value
		}
	}
	return orientationUpright
}
