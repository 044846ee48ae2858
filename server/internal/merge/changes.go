package merge

import (
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/edit"
)

// setter stores the value of a change in a row, and returns the values before and after.
type setter[Row any] func(row *Row, change edit.Change) Difference

// swapValue stores value, which the parser gave the type T, in target.
func swapValue[T any](target *T, value any) Difference {
	previous := *target
	*target = value.(T)
	return Difference{Previous: previous, Value: value}
}

// initializeRow stores every change. It stores no timestamp, so any later update wins.
func initializeRow[Row any](row *Row, changes []edit.Change, set setter[Row]) {
	for _, change := range changes {
		set(row, change)
	}
}

// updateRow stores changes that selectWinners returned, with their timestamps.
func updateRow[Row any](row *Row, timestamps catalog.Timestamps, winners []edit.Change, set setter[Row]) Differences {
	differences := Differences{}
	for _, change := range winners {
		timestamps[change.Key] = change.Timestamp
		if difference := set(row, change); difference.Previous != difference.Value {
			differences[change.Key] = difference
		}
	}
	return differences
}

// selectWinners clamps each timestamp to the server time, and returns the changes that are at
// or above the stored timestamp of their key.
func (s *State) selectWinners(timestamps catalog.Timestamps, changes []edit.Change) []edit.Change {
	winners := make([]edit.Change, 0, len(changes))
	for _, change := range changes {
		change.Timestamp = min(change.Timestamp, s.Collection.ServerTime)
		if change.Timestamp >= timestamps[change.Key] {
			winners = append(winners, change)
		}
	}
	return winners
}
