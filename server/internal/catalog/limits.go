package catalog

import "time"

// Limits on the live rows of one collection.
const (
	MaxItemCount      = 200_000
	MaxContainerCount = 20_000
	MaxFieldCount     = 200
)

// MaxTagCount limits the tags of one item.
const MaxTagCount = 20

// MaxNumberMagnitude keeps every whole value of a number field exact in a float64.
const MaxNumberMagnitude = 1e15

// TrashRetention is the time for which a deleted item or container can be restored.
const TrashRetention = 30 * 24 * time.Hour
