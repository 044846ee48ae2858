package media

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
)

// JPEG marker codes (ITU-T T.81, table B.1).
const (
	markerPrefix       = 0xff
	markerFirstRestart = 0xd0
	markerLastRestart  = 0xd7
	markerEndOfImage   = 0xd9
	markerStartOfScan  = 0xda
	markerApp0         = 0xe0
	markerApp1         = 0xe1
	markerApp2         = 0xe2
	markerApp14        = 0xee
	markerApp15        = 0xef
	markerComment      = 0xfe
)

const (
	segmentHeaderBytes = 4
	// jfifPayloadBytes is the size of a JFIF header without an embedded thumbnail.
	jfifPayloadBytes = 14
	// maxScanCount bounds decoding time: each scan is a pass over the whole image.
	maxScanCount = 64
	// maxSegmentCount bounds the memory of the segment list.
	maxSegmentCount = 4096
)

var (
	startOfImage = []byte{markerPrefix, 0xd8}
	endOfImage   = []byte{markerPrefix, markerEndOfImage}

	errTruncatedJPEG = errors.New("JPEG data ends before its end-of-image marker")
)

// jpegSegment is a marker, its length and its payload. The payload of a scan
// includes the entropy-coded data.
type jpegSegment []byte

func (s jpegSegment) getMarker() byte    { return s[1] }
func (s jpegSegment) getPayload() []byte { return s[segmentHeaderBytes:] }

// isMetadata reports whether the image's pixels and colors are the same without s.
func (s jpegSegment) isMetadata() bool {
	switch marker := s.getMarker(); marker {
	case markerApp0:
		return !bytes.HasPrefix(s.getPayload(), []byte("JFIF\x00")) || len(s.getPayload()) != jfifPayloadBytes
	case markerApp2:
		return !bytes.HasPrefix(s.getPayload(), []byte("ICC_PROFILE\x00"))
	case markerApp14:
		return !bytes.HasPrefix(s.getPayload(), []byte("Adobe"))
	default:
		return marker == markerComment || (marker >= markerApp0 && marker <= markerApp15)
	}
}

// splitJPEG returns the segments between the start and the end of the first
// image in file. Phones append depth maps and videos after it.
func splitJPEG(file []byte) ([]jpegSegment, error) {
	var segments []jpegSegment
	scanCount := 0
	for start := findMarker(file, len(startOfImage)); start < len(file); {
		if file[start+1] == markerEndOfImage {
			return segments, nil
		}
		if start+segmentHeaderBytes > len(file) {
			break
		}
		// The length counts its own two bytes, but not the marker's.
		end := start + 2 + int(binary.BigEndian.Uint16(file[start+2:]))
		if end < start+segmentHeaderBytes || end > len(file) {
			break
		}
		next := findMarker(file, end)
		if file[start+1] == markerStartOfScan {
			end = next
			scanCount++
		}
		segments = append(segments, file[start:end])
		if scanCount > maxScanCount || len(segments) > maxSegmentCount {
			return nil, fmt.Errorf("JPEG exceeds %d scans or %d segments", maxScanCount, maxSegmentCount)
		}
		start = next
	}
	return nil, errTruncatedJPEG
}

// findMarker returns the offset of the next segment marker, or len(file).
// It skips stuffed zero bytes, fill bytes and restart markers.
func findMarker(file []byte, offset int) int {
	for ; offset+1 < len(file); offset++ {
		if file[offset] != markerPrefix {
			continue
		}
		code := file[offset+1]
		isRestart := code >= markerFirstRestart && code <= markerLastRestart
		if code != 0 && code != markerPrefix && !isRestart {
			return offset
		}
	}
	return len(file)
}

func joinWithoutMetadata(segments []jpegSegment) []byte {
	parts := [][]byte{startOfImage}
	for _, segment := range segments {
		if !segment.isMetadata() {
			parts = append(parts, segment)
		}
	}
	return bytes.Join(append(parts, endOfImage), nil)
}

// findEXIF returns the TIFF structure of the first EXIF segment, or nil.
func findEXIF(segments []jpegSegment) []byte {
	for _, segment := range segments {
		tiff, isEXIF := bytes.CutPrefix(segment.getPayload(), []byte("Exif\x00\x00"))
		if isEXIF && segment.getMarker() == markerApp1 {
			return tiff
		}
	}
	return nil
}
